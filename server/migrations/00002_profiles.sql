-- +goose Up
CREATE TABLE children (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    hero_first_name text NOT NULL,
    age integer NOT NULL CHECK (age BETWEEN 2 AND 14),
    reading_level text NOT NULL,
    interests jsonb NOT NULL,
    friends jsonb NOT NULL,
    favorites jsonb NOT NULL,
    excluded_topics jsonb NOT NULL,
    pronouns text NOT NULL,
    pronunciation text NOT NULL,
    student_ref text NOT NULL,
    appearance jsonb,
    created_at timestamptz NOT NULL,
    edited_at timestamptz NOT NULL
);
CREATE INDEX children_owner_id ON children (owner_id, created_at);

CREATE TABLE groups (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    created_at timestamptz NOT NULL,
    edited_at timestamptz NOT NULL
);
CREATE INDEX groups_owner_id ON groups (owner_id, created_at);

CREATE TABLE group_members (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    member_index integer NOT NULL,
    PRIMARY KEY (group_id, child_id)
);
CREATE INDEX group_members_child_id ON group_members (child_id);

-- Ids of deleted children and groups, so that a queued offline edit cannot re-create one.
CREATE TABLE profile_tombstones (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    PRIMARY KEY (owner_id, id)
);

-- +goose Down
DROP TABLE profile_tombstones, group_members, groups, children;
