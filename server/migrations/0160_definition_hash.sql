-- Of the unit's capabilities and parameter definitions as last stored. An inventory that repeats them writes nothing.
ALTER TABLE units ADD definition_hash text;
