CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    name text,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- One row per issued pair of tokens. parent_id is the pair whose refresh token was exchanged for it.
CREATE TABLE session_tokens (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    parent_id uuid,
    access_token_hash text NOT NULL UNIQUE,
    access_expires_at timestamptz NOT NULL,
    refresh_token_hash text NOT NULL UNIQUE,
    refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX ON session_tokens (session_id);

-- The layout is fixed by rate-limiter-flexible.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);

CREATE TABLE organisations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE members (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('admin', 'manager', 'technician', 'viewer')),
    site_ids uuid[] NOT NULL DEFAULT '{}',
    status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    created_at timestamptz NOT NULL,
    CHECK (status <> 'active' OR user_id IS NOT NULL)
);
CREATE UNIQUE INDEX ON members (org_id, email) WHERE status <> 'removed';
CREATE INDEX ON members (user_id);
