-- +goose Up
ALTER TABLE narrations ADD COLUMN start_page_index integer NOT NULL DEFAULT 0;

-- The audio of single pages, which the app plays until it has the whole narration.
CREATE TABLE narration_pages (
    job_id uuid NOT NULL,
    page_index integer NOT NULL,
    story_id uuid NOT NULL REFERENCES stories ON DELETE CASCADE,
    mp3 bytea NOT NULL,
    duration_ms integer NOT NULL,
    timings jsonb NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (job_id, page_index)
);
-- MP3 does not compress.
ALTER TABLE narration_pages ALTER COLUMN mp3 SET STORAGE EXTERNAL;
CREATE INDEX narration_pages_story_id ON narration_pages (story_id);

-- +goose Down
DROP TABLE narration_pages;
ALTER TABLE narrations DROP COLUMN start_page_index;
