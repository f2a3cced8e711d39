-- In ascending order, so that max() and comparisons rank severities.
CREATE TYPE alert_severity AS ENUM ('info', 'warning', 'critical');

CREATE TABLE alerts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    -- No foreign keys: an alert stays with its site when the unit or the gateway leaves.
    unit_id uuid,
    gateway_id uuid,
    source_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(unit_id, gateway_id)) STORED,
    source_name text NOT NULL,
    brand text,
    kind text NOT NULL,
    code text NOT NULL,
    severity alert_severity NOT NULL,
    evidence jsonb NOT NULL DEFAULT '{}',
    state text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN cleared_at IS NOT NULL THEN 'cleared' WHEN ack_at IS NOT NULL THEN 'acknowledged' ELSE 'open' END
    ) STORED,
    occurrence_count integer NOT NULL DEFAULT 1,
    raised_at timestamptz NOT NULL,
    -- The calendar date of raised_at at the site.
    raised_on date NOT NULL,
    notified_at timestamptz,
    ack_at timestamptz,
    ack_by uuid REFERENCES users ON DELETE SET NULL,
    ack_note text,
    cleared_at timestamptz,
    clear_reason text CHECK (clear_reason IN ('resolved', 'source_removed'))
);
CREATE UNIQUE INDEX alerts_one_open_per_identity ON alerts (source_id, kind, code) WHERE cleared_at IS NULL;
CREATE INDEX ON alerts (source_id, kind, code, sequence DESC);
CREATE INDEX ON alerts (org_id, raised_at DESC, sequence DESC);
CREATE INDEX ON alerts (site_id, raised_at DESC, sequence DESC);
-- While few alerts are open, these look equally cheap to the planner. IS NOT NULL keeps each from the queries that do
-- not filter by its first column, which would otherwise read every open alert for each unit during an outage.
CREATE INDEX alerts_open_by_organisation ON alerts (org_id, raised_at DESC, sequence DESC)
    WHERE cleared_at IS NULL AND org_id IS NOT NULL;
CREATE INDEX alerts_open_by_site ON alerts (site_id, severity) WHERE cleared_at IS NULL AND site_id IS NOT NULL;
CREATE INDEX alerts_open_by_kind ON alerts (kind) WHERE cleared_at IS NULL AND kind IS NOT NULL;
CREATE INDEX alerts_awaiting_notification ON alerts (site_id) WHERE cleared_at IS NULL AND notified_at IS NULL;
CREATE INDEX ON alerts (ack_by) WHERE ack_by IS NOT NULL;
CREATE INDEX ON alerts (cleared_at) WHERE cleared_at IS NOT NULL;

-- One row each time a cleared alert is reopened. With the alert's own times, these make its timeline.
CREATE TABLE alert_recurrences (
    alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
    occurrence integer NOT NULL,
    cleared_at timestamptz NOT NULL,
    reopened_at timestamptz NOT NULL,
    PRIMARY KEY (alert_id, occurrence)
);

-- One row. Since available_since, some server process has always been running and able to write.
CREATE TABLE server_availability (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    available_since timestamptz NOT NULL,
    heartbeat_at timestamptz NOT NULL
);

-- The end of the gateway's last outage.
ALTER TABLE gateways ADD online_since timestamptz;

ALTER TABLE units
    ADD maintenance_until timestamptz,
    ADD maintenance_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON units (maintenance_by) WHERE maintenance_by IS NOT NULL;
