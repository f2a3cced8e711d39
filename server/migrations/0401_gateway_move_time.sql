-- The last move to another site. A backlog from before it belongs to the former site.
ALTER TABLE gateways ADD moved_at timestamptz;
