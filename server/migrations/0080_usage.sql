-- Usage is stored as six totals that can be added across time and units:
--   observed_ms, on_ms           time covered by readings, and the part of it in which the unit was on
--   setpoint_ms, setpoint_sum    time on with a known setpoint, and the sum of °C × ms over that time
--   room_temp_ms, room_temp_sum  time with a known room temperature, and the sum of °C × ms over that time

-- The open bucket: the totals from the start of the 15-minute bucket that contains observed_at, up to observed_at.
ALTER TABLE unit_states
    ADD observed_ms integer NOT NULL DEFAULT 0,
    ADD on_ms integer NOT NULL DEFAULT 0,
    ADD setpoint_ms integer NOT NULL DEFAULT 0,
    ADD setpoint_sum double precision NOT NULL DEFAULT 0,
    ADD room_temp_ms integer NOT NULL DEFAULT 0,
    ADD room_temp_sum double precision NOT NULL DEFAULT 0;

-- Closed 15-minute buckets. The server creates and drops the partitions of this table and the next.
CREATE TABLE unit_history (
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    bucket_start timestamptz NOT NULL,
    observed_ms integer NOT NULL,
    on_ms integer NOT NULL,
    setpoint_ms integer NOT NULL,
    room_temp_ms integer NOT NULL,
    setpoint_sum double precision NOT NULL,
    room_temp_sum double precision NOT NULL,
    PRIMARY KEY (unit_id, bucket_start)
) PARTITION BY RANGE (bucket_start);

-- Hours, days and months are those of the site's time zone. site_id is the site at which the unit was at the time.
CREATE TABLE usage_samples (
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL,
    hour timestamptz NOT NULL,
    observed_ms integer NOT NULL,
    on_ms integer NOT NULL,
    setpoint_ms integer NOT NULL,
    room_temp_ms integer NOT NULL,
    setpoint_sum double precision NOT NULL,
    room_temp_sum double precision NOT NULL,
    PRIMARY KEY (unit_id, hour, site_id)
) PARTITION BY RANGE (hour);

CREATE TABLE unit_usage_days (
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    day date NOT NULL,
    observed_ms integer NOT NULL,
    on_ms integer NOT NULL,
    setpoint_ms integer NOT NULL,
    room_temp_ms integer NOT NULL,
    setpoint_sum double precision NOT NULL,
    room_temp_sum double precision NOT NULL,
    PRIMARY KEY (unit_id, day, site_id)
) WITH (fillfactor = 85);
CREATE INDEX ON unit_usage_days (site_id, day);

-- The first and last bucket tell when the unit was at the site, which is the denominator of coverage.
CREATE TABLE unit_usage_months (
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    month date NOT NULL,
    first_bucket_start timestamptz NOT NULL,
    last_bucket_start timestamptz NOT NULL,
    observed_ms double precision NOT NULL,
    on_ms double precision NOT NULL,
    setpoint_ms double precision NOT NULL,
    room_temp_ms double precision NOT NULL,
    setpoint_sum double precision NOT NULL,
    room_temp_sum double precision NOT NULL,
    PRIMARY KEY (unit_id, month, site_id)
) WITH (fillfactor = 85);
CREATE INDEX ON unit_usage_months (site_id);

CREATE TABLE site_usage_days (
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    org_id uuid NOT NULL,
    day date NOT NULL,
    observed_ms double precision NOT NULL,
    on_ms double precision NOT NULL,
    setpoint_ms double precision NOT NULL,
    room_temp_ms double precision NOT NULL,
    setpoint_sum double precision NOT NULL,
    room_temp_sum double precision NOT NULL,
    PRIMARY KEY (site_id, day)
) WITH (fillfactor = 85);

-- An interval without current readings, which backlog reports may fill. Times are epoch milliseconds.
CREATE TABLE usage_gaps (
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL,
    start_time bigint NOT NULL,
    -- Null until the unit's next current reading.
    end_time bigint,
    -- The latest reading in the gap. The time before it has been counted.
    observed_at bigint NOT NULL,
    power boolean,
    setpoint double precision,
    room_temp double precision,
    PRIMARY KEY (unit_id, start_time)
);
