-- Finds a rare word without reading every unit. units_search remains the faster way to a common one.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX units_search_trigrams ON units USING gin (search_text gin_trgm_ops) WHERE gateway_id IS NOT NULL;
