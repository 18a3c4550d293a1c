-- The products that a store has marked by hand.
create table sold_out_products (
  brand_id uuid not null,
  store_id uuid not null,
  product_id uuid not null,
  primary key (store_id, product_id),
  foreign key (brand_id, store_id) references stores (brand_id, id),
  foreign key (brand_id, product_id) references products (brand_id, id)
);
call app.protect_by_store('sold_out_products', 'select, insert, delete');

create index products_on_menu on products (category_id, name_key, id) where active and online_visible;

-- A menu's version is the set of these rows for its brand and its store. Each change adds one and clears those that
-- nobody else is clearing, so no version ever comes back and, unlike with a counter, no writer waits for another.
create table app.menu_changes (
  subject_id uuid not null,
  id uuid not null default gen_random_uuid(),
  brand_id uuid not null references brands on delete cascade,
  primary key (subject_id, id)
);
insert into app.menu_changes (subject_id, brand_id) select id, id from brands;

create function app.menu_version(store uuid) returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return string_agg(id::text, ' ' order by id) from app.menu_changes
  where subject_id in (store, app.brand_id()) and brand_id = app.brand_id();
end $$;
grant execute on function app.menu_version to backoffice_request;

-- The subject is the brand, for all its menus, or one store. A run of changes in one transaction pays once.
create function app.renew_menu(brand uuid, subject uuid) returns void language plpgsql as $$
begin
  if current_setting('app.renewed_menu', true) = subject::text then return; end if;
  perform set_config('app.renewed_menu', subject::text, true);
  delete from app.menu_changes where subject_id = subject
    and id = any (array(select id from app.menu_changes where subject_id = subject for update skip locked));
  -- The brand is gone if it is being erased.
  insert into app.menu_changes (subject_id, brand_id) select subject, id from brands where id = brand;
end $$;

create function app.renew_brand_menus() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform app.renew_menu(brand_id, brand_id) from (select distinct brand_id from changed) as touched;
  return null;
end $$;

create function app.renew_store_menu() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform app.renew_menu(coalesce(new.brand_id, old.brand_id), coalesce(new.store_id, old.store_id));
  return null;
end $$;

do $$
declare
  source text;
  event text;
begin
  foreach source in array array['categories', 'products', 'addon_groups', 'addon_options', 'recipe_lines'] loop
    foreach event in array array['insert', 'update', 'delete'] loop
      execute format(
        'create trigger %I after %s on %I referencing %s table as changed execute function app.renew_brand_menus()',
        'renew_menu_on_' || event, event, source, case event when 'delete' then 'old' else 'new' end);
    end loop;
  end loop;
end $$;

create trigger renew_menu after insert or delete on sold_out_products
  for each row execute function app.renew_store_menu();

-- Only a level that passes one whole unit can sell a product out or bring it back. Asking whether a product uses the
-- item would miss one that is being linked to it at the same moment.
create trigger renew_menu_on_insert after insert on stock_items
  for each row when (new.on_hand >= 1) execute function app.renew_store_menu();
create trigger renew_menu_on_update after update of on_hand on stock_items
  for each row when ((old.on_hand >= 1) <> (new.on_hand >= 1)) execute function app.renew_store_menu();

-- Where each open, unpaid order from a menu came from: a keyed digest, kept only for as long as the order counts.
create table unpaid_online_orders (
  order_id uuid primary key,
  brand_id uuid not null,
  store_id uuid not null,
  address_digest text not null,
  foreign key (order_id, brand_id, store_id) references orders (id, brand_id, store_id)
);
create index on unpaid_online_orders (address_digest);
call app.protect_by_store('unpaid_online_orders', 'select, insert');

create function app.forget_order_address() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from unpaid_online_orders where order_id = new.id;
  return null;
end $$;

create trigger forget_address after update of status, paid_minor on orders for each row
  when (new.channel = 'online'
    and (new.status in ('completed', 'cancelled') or new.paid_minor >= greatest(new.total_minor, 1)))
  execute function app.forget_order_address();

create or replace function app.enter_menu(slug text, lock_mode text) returns json language plpgsql as $$
declare
  menu record;
begin
  perform app.lock_brand(brand_id, lock_mode) from stores where public_slug = slug;

  select s.brand_id, b.currency, b.timezone, s.id as store_id, s.online_ordering and not s.archived and exists (
    select from memberships m where m.brand_id = b.id and m.status = 'active' and not m.awaits_deletion) as takes_orders
  into menu
  from stores s join brands b on b.id = s.brand_id
  where s.public_slug = slug;
  if not found then return null; end if;

  perform app.narrow_to(menu.brand_id, array[menu.store_id]::text, menu.store_id);
  return json_build_object(
    'brand', json_build_object('id', menu.brand_id, 'currency', menu.currency, 'timezone', menu.timezone),
    'storeId', menu.store_id, 'takesOrders', menu.takes_orders);
end $$;
