-- +goose Up
ALTER TABLE stories ADD COLUMN plot_id text NOT NULL DEFAULT '';

-- +goose Down
ALTER TABLE stories DROP COLUMN plot_id;
