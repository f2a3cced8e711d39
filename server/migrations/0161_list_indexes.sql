-- A search reads this index alone, in the order of its results, and stops at the limit.
ALTER TABLE units
    ADD search_name text GENERATED ALWAYS AS (lower(name)) STORED,
    ADD search_text text GENERATED ALWAYS AS (lower(name || ' ' || coalesce(zone, '') || ' ' || address)) STORED;
CREATE INDEX units_search ON units (org_id, search_name, id) INCLUDE (site_id, search_text) WHERE gateway_id IS NOT NULL;

-- A trend counts from this index alone.
CREATE INDEX alerts_trend ON alerts (org_id, raised_on, severity, site_id);
