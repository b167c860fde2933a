-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    role text NOT NULL CHECK (role IN ('parent', 'provider', 'counselor')),
    time_zone text NOT NULL,
    has_accepted_llm_notice boolean NOT NULL DEFAULT false,
    subscription_plan text NOT NULL CHECK (subscription_plan IN ('free', 'pro', 'counselor_pro')),
    subscription_ends_at timestamptz,
    subscription_will_renew boolean NOT NULL DEFAULT false,
    subscription_changed_at timestamptz,
    story_change_number bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

CREATE TABLE billing_events (
    id text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL,
    plan text NOT NULL,
    period_ends_at timestamptz NOT NULL,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX billing_events_user_id ON billing_events (user_id);

CREATE TABLE waitlist_entries (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    mode text NOT NULL CHECK (mode IN ('starters', 'worlds', 'you_decide')),
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, mode)
);

-- No foreign key: a row outlives the account or story whose files it removes.
CREATE TABLE file_deletions (
    key_prefix text PRIMARY KEY,
    next_attempt_at timestamptz NOT NULL,
    final_attempt_at timestamptz NOT NULL
);
CREATE INDEX file_deletions_next_attempt_at ON file_deletions (next_attempt_at);

-- +goose Down
DROP TABLE file_deletions, waitlist_entries, billing_events, sessions, sign_in_codes, users;
