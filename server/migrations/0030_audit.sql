-- Sites, units and users have no foreign key here, and names are copied, because an entry outlives them.
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    site_id uuid,
    site_name text,
    unit_id uuid,
    unit_name text,
    actor_type text NOT NULL CHECK (actor_type IN ('user', 'system', 'external', 'deleted_user')),
    user_id uuid,
    policy_name text,
    action text NOT NULL,
    before jsonb,
    after jsonb,
    result text NOT NULL CHECK (result IN ('ok', 'failed', 'denied')),
    reason text,
    at timestamptz NOT NULL,
    CHECK ((actor_type = 'user') = (user_id IS NOT NULL))
);
CREATE INDEX ON audit_entries (org_id, at DESC, sequence DESC);
CREATE INDEX ON audit_entries (site_id, at DESC, sequence DESC);

-- Permits only the anonymisation of the actor, and the cascade from a deleted organisation.
CREATE FUNCTION protect_audit_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        IF OLD.actor_type = 'user' AND NEW.actor_type = 'deleted_user'
            AND to_jsonb(NEW) - '{user_id,actor_type}'::text[] = to_jsonb(OLD) - '{user_id,actor_type}'::text[] THEN
            RETURN NEW;
        END IF;
    ELSIF TG_OP = 'DELETE' THEN
        IF NOT EXISTS (SELECT FROM public.organisations WHERE id = OLD.org_id) THEN
            RETURN OLD;
        END IF;
    END IF;
    RAISE EXCEPTION 'audit_entries is append-only: % refused', TG_OP;
END
$$;

CREATE TRIGGER protect_rows BEFORE UPDATE OR DELETE ON audit_entries
    FOR EACH ROW EXECUTE FUNCTION protect_audit_entries();
CREATE TRIGGER protect_table BEFORE TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION protect_audit_entries();
