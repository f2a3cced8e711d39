ALTER TABLE members
    ADD COLUMN invite_expires_at timestamptz,
    ADD CHECK ((status = 'invited') = (invite_expires_at IS NOT NULL));
CREATE INDEX ON members (email);

CREATE TABLE mailed_codes (
    id uuid PRIMARY KEY,
    purpose text NOT NULL CHECK (purpose IN ('invite', 'email_confirmation', 'password_reset')),
    email text NOT NULL,
    member_id uuid REFERENCES members ON DELETE CASCADE,
    -- Null until the mail job draws the code, so that no table ever holds a code in clear.
    code_hash text,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    CHECK ((purpose = 'invite') = (member_id IS NOT NULL))
);
CREATE INDEX ON mailed_codes (email);
CREATE INDEX ON mailed_codes (member_id);
