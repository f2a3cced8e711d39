ALTER TABLE audit_entries ADD COLUMN action_type text NOT NULL DEFAULT 'other';

-- With the two indexes of the table's own migration, each combination of organisation or site, user and action
-- type has an index in page order. A page therefore reads only its own rows, even when few entries match.
CREATE INDEX ON audit_entries (org_id, action_type, at DESC, sequence DESC);
CREATE INDEX ON audit_entries (site_id, action_type, at DESC, sequence DESC);
CREATE INDEX ON audit_entries (org_id, user_id, at DESC, sequence DESC) WHERE user_id IS NOT NULL;
CREATE INDEX ON audit_entries (site_id, user_id, at DESC, sequence DESC) WHERE user_id IS NOT NULL;
CREATE INDEX ON audit_entries (org_id, user_id, action_type, at DESC, sequence DESC) WHERE user_id IS NOT NULL;
CREATE INDEX ON audit_entries (site_id, user_id, action_type, at DESC, sequence DESC) WHERE user_id IS NOT NULL;

-- One unit has few enough entries to apply the other filters while scanning them.
CREATE INDEX ON audit_entries (unit_id, at DESC, sequence DESC) WHERE unit_id IS NOT NULL;
