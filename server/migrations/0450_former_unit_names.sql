-- The name that a unit had when it left a site, for that site's statistics.
CREATE TABLE former_unit_names (
    site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
    unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
    org_id uuid NOT NULL,
    name text NOT NULL,
    PRIMARY KEY (site_id, unit_id)
);
CREATE INDEX ON former_unit_names (unit_id);
