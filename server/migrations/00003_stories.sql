-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- unaccent() is only STABLE, and a generated column needs an IMMUTABLE function.
CREATE FUNCTION build_search_vector(title text, pages jsonb) RETURNS tsvector
    LANGUAGE sql IMMUTABLE
    RETURN to_tsvector('simple', unaccent(
        title || ' ' || array_to_string(ARRAY(SELECT jsonb_array_elements_text(pages)), ' ')));

-- Matches every word of search_text as a prefix. plainto_tsquery quotes the words, so the text holds no operator.
CREATE FUNCTION build_search_query(search_text text) RETURNS tsquery
    LANGUAGE sql IMMUTABLE
    RETURN regexp_replace(
        plainto_tsquery('simple', unaccent(search_text))::text, '''( |$)', ''':*\1', 'g')::tsquery;

CREATE TABLE stories (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    child_id uuid REFERENCES children ON DELETE SET NULL,
    group_id uuid REFERENCES groups ON DELETE SET NULL,
    mode text NOT NULL CHECK (mode IN ('parent', 'counselor')),
    theme_id text NOT NULL,
    skill_id text NOT NULL,
    setting text NOT NULL,
    length text NOT NULL,
    tone text NOT NULL,
    reading_level text NOT NULL,
    title text NOT NULL,
    pages jsonb NOT NULL,
    scenes jsonb NOT NULL,
    join_in_cue text NOT NULL,
    status text NOT NULL CHECK (status IN ('generating', 'ready', 'failed')),
    step text NOT NULL,
    failure_reason text NOT NULL,
    audio_status text NOT NULL CHECK (audio_status IN ('none', 'generating', 'ready', 'failed')),
    audio_key text NOT NULL,
    voice text NOT NULL,
    report_id uuid,
    favorite boolean NOT NULL,
    session_date date,
    field_edit_times jsonb NOT NULL,
    input jsonb NOT NULL,
    idempotency_key text NOT NULL,
    input_hash bytea NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamptz NOT NULL,
    search_vector tsvector GENERATED ALWAYS AS (build_search_vector(title, pages)) STORED
);
CREATE INDEX stories_library ON stories (owner_id, created_at, id) WHERE status = 'ready';
CREATE INDEX stories_changes ON stories (owner_id, change_number, id);
CREATE INDEX stories_search ON stories USING gin (owner_id, search_vector) WHERE status = 'ready';
CREATE INDEX stories_failed ON stories (created_at) WHERE status = 'failed';
CREATE INDEX stories_child_id ON stories (child_id) WHERE child_id IS NOT NULL;
CREATE INDEX stories_group_id ON stories (group_id) WHERE group_id IS NOT NULL;
CREATE UNIQUE INDEX stories_idempotency_key ON stories (owner_id, idempotency_key) WHERE idempotency_key <> '';

CREATE TABLE story_heroes (
    story_id uuid NOT NULL REFERENCES stories ON DELETE CASCADE,
    hero_index integer NOT NULL,
    child_id uuid REFERENCES children ON DELETE SET NULL,
    name text NOT NULL,
    age integer NOT NULL,
    pronouns text NOT NULL,
    pronunciation text NOT NULL,
    appearance jsonb,
    PRIMARY KEY (story_id, hero_index)
);
CREATE INDEX story_heroes_child_id ON story_heroes (child_id, story_id) WHERE child_id IS NOT NULL;

-- One row for each generating story. It holds a free-tier slot until deadline_at.
CREATE TABLE story_jobs (
    story_id uuid PRIMARY KEY REFERENCES stories ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    request jsonb NOT NULL,
    history_key text NOT NULL,
    usage_month text NOT NULL,
    deadline_at timestamptz NOT NULL,
    enqueued_at timestamptz NOT NULL,
    lease_ends_at timestamptz NOT NULL
);
CREATE INDEX story_jobs_owner_id ON story_jobs (owner_id);

CREATE TABLE story_histories (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    history_key text NOT NULL,
    story_count integer NOT NULL,
    plot_ids jsonb NOT NULL,
    titles jsonb NOT NULL,
    PRIMARY KEY (owner_id, history_key)
);

CREATE TABLE story_tombstones (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_number bigint NOT NULL
);
CREATE INDEX story_tombstones_changes ON story_tombstones (owner_id, change_number, id);

CREATE TABLE usage_counters (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    month text NOT NULL,
    stories_created integer NOT NULL,
    ends_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, month)
);

-- A flag keeps a copy of the text, because a user who reports a story often deletes it next.
CREATE TABLE content_flags (
    story_id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason text NOT NULL,
    comment text NOT NULL,
    title text NOT NULL,
    pages jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX content_flags_owner_id ON content_flags (owner_id);

-- +goose Down
DROP TABLE content_flags, usage_counters, story_tombstones, story_histories, story_jobs, story_heroes, stories;
DROP FUNCTION build_search_query, build_search_vector;
