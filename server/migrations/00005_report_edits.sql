-- +goose Up
ALTER TABLE parent_reports ADD COLUMN is_edited boolean NOT NULL DEFAULT false;

-- +goose Down
ALTER TABLE parent_reports DROP COLUMN is_edited;
