CREATE TABLE sites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    name text NOT NULL,
    timezone text NOT NULL,
    notes text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON sites (org_id);

CREATE TABLE gateways (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid REFERENCES organisations,
    site_id uuid REFERENCES sites,
    claimed_at timestamptz,
    serial text NOT NULL UNIQUE,
    name text,
    claim_code_hash text NOT NULL,
    secret_hash text NOT NULL,
    model text,
    firmware text,
    online boolean NOT NULL DEFAULT false,
    last_seen timestamptz,
    -- Only the connection with this id may store readings or dispatch commands.
    connection_id uuid,
    boot_id uuid,
    stream_id uuid,
    last_sequence bigint NOT NULL DEFAULT 0,
    -- Counts written with each report, so that the list of sites reads no unit rows.
    unit_summary jsonb,
    CHECK (num_nulls(org_id, site_id, claimed_at, name) IN (0, 4))
) WITH (fillfactor = 50);
CREATE INDEX ON gateways (org_id);
CREATE INDEX ON gateways (site_id);

CREATE TABLE units (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    -- Null once the unit is decommissioned.
    gateway_id uuid REFERENCES gateways,
    address text NOT NULL,
    name text NOT NULL,
    zone text,
    brand text,
    modes text[] NOT NULL,
    fan_speeds text[] NOT NULL,
    setpoint_min double precision NOT NULL,
    setpoint_max double precision NOT NULL,
    setpoint_step double precision NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (gateway_id, address)
);
CREATE INDEX ON units (org_id);
CREATE INDEX ON units (site_id);

-- Every reading rewrites its row. Free space in each page and no index on a changing column keep those updates HOT.
CREATE TABLE unit_states (
    unit_id uuid PRIMARY KEY REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    reachable boolean NOT NULL DEFAULT false,
    power boolean,
    mode text,
    setpoint double precision,
    room_temp double precision,
    fan text,
    error_code text,
    filter_dirty boolean,
    -- The last reading in which the unit answered.
    observed_at timestamptz,
    updated_at timestamptz,
    -- Null while the unit is off.
    powered_on_at timestamptz,
    -- The last change of power, mode or setpoint.
    control_changed_at timestamptz
) WITH (fillfactor = 50);

CREATE TABLE commands (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    gateway_id uuid NOT NULL,
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    actor_type text NOT NULL CHECK (actor_type IN ('user', 'system')),
    user_id uuid REFERENCES users ON DELETE SET NULL,
    policy_name text,
    group_id uuid,
    idempotency_key text,
    -- A group or system command: it waits behind single commands, and its timeout starts when it is sent.
    is_bulk boolean NOT NULL,
    kind text NOT NULL CHECK (kind IN ('power', 'mode', 'setpoint', 'fan', 'parameter')),
    param_code text,
    value text NOT NULL,
    -- The audit entry's `before`.
    previous_values jsonb,
    state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'sent', 'applied', 'failed', 'expired')),
    reason text,
    has_late_result boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    resolved_at timestamptz
);
CREATE UNIQUE INDEX ON commands (user_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE UNIQUE INDEX commands_one_in_flight_per_unit ON commands (unit_id) WHERE state = 'sent';
CREATE INDEX ON commands (gateway_id) WHERE state IN ('pending', 'sent');
CREATE INDEX ON commands (unit_id, created_at);
