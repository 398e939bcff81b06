-- +goose Up
CREATE TABLE crash_groups (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    fingerprint   text NOT NULL UNIQUE,
    title         text NOT NULL,
    first_seen_at timestamptz NOT NULL,
    last_seen_at  timestamptz NOT NULL,
    mailed_at     timestamptz
);

CREATE INDEX crash_groups_last_seen_at ON crash_groups (last_seen_at DESC, id DESC);
CREATE INDEX crash_groups_mailed_at ON crash_groups (mailed_at, first_seen_at);

-- A report without a group_id has not been triaged yet.
CREATE TABLE crash_reports (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    group_id     bigint REFERENCES crash_groups,
    stack_trace  text NOT NULL,
    app_version  text NOT NULL,
    device_model text NOT NULL,
    received_at  timestamptz NOT NULL
);

CREATE INDEX crash_reports_group_id ON crash_reports (group_id, id);
CREATE INDEX crash_reports_received_at ON crash_reports (received_at);

-- +goose Down
DROP TABLE crash_reports;
DROP TABLE crash_groups;
