-- +goose Up
CREATE TABLE narrations (
    story_id uuid NOT NULL REFERENCES stories ON DELETE CASCADE,
    voice text NOT NULL,
    owner_id uuid NOT NULL,
    -- Each attempt has a new job_id, so that a job which outlives its deadline cannot overwrite a retry.
    job_id uuid NOT NULL UNIQUE,
    status text NOT NULL CHECK (status IN ('generating', 'ready', 'failed')),
    deadline_at timestamptz NOT NULL,
    audio_key text NOT NULL,
    duration_ms integer NOT NULL,
    timings jsonb NOT NULL,
    PRIMARY KEY (story_id, voice)
);
CREATE INDEX narrations_deadline_at ON narrations (deadline_at) WHERE status = 'generating';
CREATE INDEX narrations_owner_id ON narrations (owner_id);

CREATE TABLE parent_reports (
    id uuid PRIMARY KEY,
    story_id uuid NOT NULL UNIQUE REFERENCES stories ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    summary text NOT NULL,
    questions jsonb NOT NULL,
    home_tip text NOT NULL,
    pdf_key text NOT NULL,
    revision integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX parent_reports_owner_id ON parent_reports (owner_id);

-- +goose Down
DROP TABLE parent_reports, narrations;
