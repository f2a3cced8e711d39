CREATE TABLE parameters (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    code text NOT NULL,
    -- The position in the gateway's inventory, which groups related values.
    sort_index integer NOT NULL,
    label text NOT NULL,
    value_type text NOT NULL CHECK (value_type IN ('number', 'enum', 'bool', 'text')),
    unit text,
    quantity text,
    min double precision,
    max double precision,
    step double precision,
    options text[],
    writable boolean NOT NULL,
    controls text,
    value text,
    updated_at timestamptz,
    UNIQUE (unit_id, code)
) WITH (fillfactor = 70);

-- Units whose parameters are on a phone's screen. The phone and the gateway can be on different processes.
CREATE TABLE parameter_subscriptions (
    unit_id uuid PRIMARY KEY REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    expires_at timestamptz NOT NULL
);
