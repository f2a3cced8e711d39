CREATE INDEX ON units (maintenance_until) WHERE maintenance_until IS NOT NULL;
