CREATE TABLE policies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    name text NOT NULL,
    type text NOT NULL CHECK (type IN ('setpoint_limits', 'mode_lock', 'schedule', 'auto_off')),
    scope text NOT NULL CHECK (scope IN ('units', 'zones', 'site')),
    unit_ids uuid[] NOT NULL,
    zones text[] NOT NULL,
    config jsonb NOT NULL,
    enabled boolean NOT NULL,
    enabled_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    updated_by uuid REFERENCES users ON DELETE SET NULL,
    updated_at timestamptz NOT NULL,
    -- Of an enabled schedule: entries up to evaluated_at have been handled, and none is due before next_run_at.
    evaluated_at timestamptz,
    next_run_at timestamptz,
    CHECK (enabled = (enabled_at IS NOT NULL))
);
CREATE INDEX ON policies (org_id, created_at DESC, sequence DESC);
CREATE INDEX ON policies (site_id);
CREATE INDEX ON policies (next_run_at) WHERE next_run_at IS NOT NULL;

-- Dates, in the site's time zone, on which schedules switch no unit on.
CREATE TABLE schedule_exceptions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    name text NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date)
);
CREATE INDEX ON schedule_exceptions (site_id, end_date);

-- One unit's share of a schedule entry that has come due. It is deleted once it has run or been skipped.
CREATE TABLE schedule_runs (
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
    due_at timestamptz NOT NULL,
    org_id uuid NOT NULL,
    action jsonb NOT NULL,
    -- The created_at of the run's commands. Null while it waits for the unit.
    queued_at timestamptz,
    -- When its last commands expired. Only a later reading shows that the unit is back.
    expired_at timestamptz,
    attempt_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (unit_id, policy_id, due_at)
);
CREATE INDEX ON schedule_runs (policy_id);

-- What automation remembers about a unit. A unit has no row until there is something to remember.
CREATE TABLE unit_automation_states (
    unit_id uuid PRIMARY KEY REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    external_change_at timestamptz,
    auto_off_at timestamptz,
    next_check_at timestamptz
);

-- The corrections of the last 24 hours. They count against a unit's write limits even after their policy is deleted.
CREATE TABLE policy_corrections (
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    policy_id uuid NOT NULL,
    at timestamptz NOT NULL,
    PRIMARY KEY (unit_id, at)
);
CREATE INDEX ON policy_corrections (policy_id);
