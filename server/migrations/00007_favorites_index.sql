-- +goose Up
CREATE INDEX stories_favorites ON stories (owner_id, created_at, id) WHERE status = 'ready' AND favorite;

-- +goose Down
DROP INDEX stories_favorites;
