-- Increases with each change, so that an edit can name the version that it started from.
ALTER TABLE thresholds ADD version integer NOT NULL DEFAULT 1;
