create table customers (
  id uuid primary key default gen_random_uuid(),
  brand_id uuid not null references brands,
  name text not null,
  name_key text collate "C" not null,
  phone text,
  phone_digits text,
  email text,
  -- The folded name, the email and the phone's digits.
  search_key text collate "C" not null,
  notes text,
  marketing_consent boolean not null default false,
  points bigint not null default 0 check (points >= 0),
  unique (brand_id, id)
);
create index on customers (brand_id, name_key, id);
create index on customers (brand_id, email);
create index on customers (brand_id, phone_digits);
call app.protect_by_brand('customers');

create table point_adjustments (
  id uuid primary key default gen_random_uuid(),
  brand_id uuid not null,
  customer_id uuid not null,
  delta bigint not null,
  note text not null default '',
  member_id uuid not null,
  at timestamptz(3) not null,
  foreign key (brand_id, customer_id) references customers (brand_id, id) on delete cascade,
  foreign key (brand_id, member_id) references memberships (brand_id, id)
);
create index on point_adjustments (customer_id, at);
call app.protect_by_brand('point_adjustments', 'select, insert');
