create table photos (
  id uuid primary key default gen_random_uuid(),
  brand_id uuid not null references brands,
  jpeg bytea not null,
  created_at timestamptz(3) not null,
  unique (brand_id, id)
);
call app.protect_by_brand('photos', 'select, insert');

create table categories (
  id uuid primary key default gen_random_uuid(),
  brand_id uuid not null references brands,
  name text not null,
  name_key text collate "C" not null,
  sort integer not null default 0,
  unique (brand_id, id)
);
create index on categories (brand_id, sort, name_key, id);
call app.protect_by_brand('categories');

create table products (
  id uuid primary key default gen_random_uuid(),
  brand_id uuid not null,
  category_id uuid not null,
  name text not null,
  name_key text collate "C" not null,
  price_minor bigint not null check (price_minor >= 0),
  tax_rate_pct numeric(7, 4) not null,
  photo_id uuid,
  online_visible boolean not null default true,
  active boolean not null default true,
  item_id uuid,
  unique (brand_id, id),
  constraint products_category_fkey foreign key (brand_id, category_id) references categories (brand_id, id),
  constraint products_photo_fkey foreign key (brand_id, photo_id) references photos (brand_id, id),
  foreign key (brand_id, item_id) references items (brand_id, id)
);
create index on products (brand_id, name_key, id);
create index on products (category_id, name_key, id);
create index on products (photo_id) where photo_id is not null;
call app.protect_by_brand('products', 'select, insert, update');

create table recipe_lines (
  brand_id uuid not null,
  product_id uuid not null,
  item_id uuid not null,
  qty numeric(15, 4) not null check (qty > 0),
  position integer not null,
  primary key (product_id, item_id),
  foreign key (brand_id, product_id) references products (brand_id, id),
  foreign key (brand_id, item_id) references items (brand_id, id)
);
create index on recipe_lines (item_id);
call app.protect_by_brand('recipe_lines');

create table addon_groups (
  id uuid primary key default gen_random_uuid(),
  brand_id uuid not null,
  product_id uuid not null,
  name text not null,
  min_choices integer not null,
  max_choices integer not null,
  position integer not null,
  unique (brand_id, id),
  foreign key (brand_id, product_id) references products (brand_id, id)
);
create index on addon_groups (product_id);
call app.protect_by_brand('addon_groups');

create table addon_options (
  id uuid primary key default gen_random_uuid(),
  brand_id uuid not null,
  group_id uuid not null,
  name text not null,
  price_delta_minor bigint not null,
  item_id uuid,
  qty numeric(15, 4) check (qty > 0),
  position integer not null,
  foreign key (brand_id, group_id) references addon_groups (brand_id, id) on delete cascade,
  foreign key (brand_id, item_id) references items (brand_id, id)
);
create index on addon_options (group_id);
create index on addon_options (item_id) where item_id is not null;
call app.protect_by_brand('addon_options');
