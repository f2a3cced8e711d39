-- A token hangs on its session: it goes with a sign-out or a revocation, and outlasts the expiry of refresh tokens.
CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    -- Null when every severity is switched off.
    min_severity alert_severity
);

ALTER TABLE users ADD email_min_severity alert_severity DEFAULT 'critical';
