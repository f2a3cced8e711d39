-- One request for many units. Its commands carry its id; the units that got none are in `refusals`.
CREATE TABLE command_groups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    idempotency_key text,
    kind text NOT NULL CHECK (kind IN ('power', 'mode', 'setpoint', 'fan')),
    value text NOT NULL,
    unit_ids uuid[] NOT NULL,
    -- By unit id: { outcome, reason, policy_name }.
    refusals jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, idempotency_key)
);
CREATE INDEX ON command_groups (site_id);

CREATE INDEX ON commands (group_id) WHERE group_id IS NOT NULL;
