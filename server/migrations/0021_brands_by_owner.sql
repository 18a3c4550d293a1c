create index on brands (owner_id);
