create table shifts (
  id uuid primary key default gen_random_uuid(),
  brand_id uuid not null,
  store_id uuid not null,
  member_id uuid not null,
  starts_at timestamptz(3) not null,
  ends_at timestamptz(3) not null check (ends_at > starts_at),
  note text,
  foreign key (brand_id, store_id) references stores (brand_id, id),
  foreign key (brand_id, member_id) references memberships (brand_id, id),
  -- A constraint sees the stores that the caller lacks, which a query would not.
  constraint shifts_no_overlap exclude using gist (member_id with =, tstzrange(starts_at, ends_at) with &&)
);
create index on shifts (store_id, starts_at, id);
create index on shifts (brand_id, starts_at, id);
create index on shifts (member_id, ends_at);
call app.protect_by_store('shifts');
