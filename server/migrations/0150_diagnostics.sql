-- The last period, counted from the epoch, in which any process ran each exclusive sweep.
CREATE TABLE sweep_runs (
    name text PRIMARY KEY,
    period_index bigint NOT NULL
);

CREATE TABLE thresholds (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    name text NOT NULL,
    scope text NOT NULL CHECK (scope IN ('units', 'zones', 'site')),
    unit_ids uuid[] NOT NULL,
    zones text[] NOT NULL,
    direction text NOT NULL CHECK (direction IN ('above', 'below')),
    temperature double precision NOT NULL,
    delay_minutes integer NOT NULL,
    severity alert_severity NOT NULL,
    enabled boolean NOT NULL
);
CREATE INDEX ON thresholds (site_id);

-- The units whose room has been past a threshold at every sweep since started_at.
CREATE TABLE threshold_breaches (
    threshold_id uuid NOT NULL REFERENCES thresholds ON DELETE CASCADE,
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    started_at timestamptz NOT NULL,
    PRIMARY KEY (threshold_id, unit_id)
);
CREATE INDEX ON threshold_breaches (unit_id);

-- One sample of a unit's numeric parameters in each 15 min bucket, as an object from code to reported text.
CREATE TABLE parameter_history (
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    bucket_start timestamptz NOT NULL,
    org_id uuid NOT NULL,
    values_by_code jsonb NOT NULL,
    PRIMARY KEY (unit_id, bucket_start)
) PARTITION BY RANGE (bucket_start);

-- Apart from alerts, so that lists of alerts read narrow rows.
CREATE TABLE alert_snapshots (
    alert_id uuid PRIMARY KEY REFERENCES alerts ON DELETE CASCADE,
    org_id uuid NOT NULL,
    state jsonb NOT NULL,
    parameters jsonb NOT NULL
);
