create function app.locate(kind text, target uuid, out brand uuid, out store uuid) language plpgsql stable as $$
begin
  case kind
    when 'brands' then select id into brand from brands where id = target;
    when 'stores' then select brand_id, id into brand, store from stores where id = target;
    when 'memberships' then select brand_id into brand from memberships where id = target;
    when 'categories' then select brand_id into brand from categories where id = target;
    when 'products' then select brand_id into brand from products where id = target;
    when 'items' then select brand_id into brand from items where id = target;
    when 'suppliers' then select brand_id into brand from suppliers where id = target;
    when 'customers' then select brand_id into brand from customers where id = target;
    when 'stock_items' then select brand_id, store_id into brand, store from stock_items where id = target;
    when 'purchase_orders' then select brand_id, store_id into brand, store from purchase_orders where id = target;
    when 'purchase_lines' then select brand_id, store_id into brand, store from purchase_lines where id = target;
    when 'payment_methods' then select brand_id, store_id into brand, store from payment_methods where id = target;
    when 'orders' then select brand_id, store_id into brand, store from orders where id = target;
    when 'order_lines' then select brand_id, store_id into brand, store from order_lines where id = target;
    when 'shifts' then select brand_id, store_id into brand, store from shifts where id = target;
  end case;
end $$;

-- Tells a request why an id in its body is unusable. Another brand's record reads as unknown.
create function app.standing_of(kind text, target uuid, expected_store uuid) returns text
language sql stable security definer set search_path = public, pg_temp as $$
  select case
    when (brand = app.brand_id()) is not true then 'not_found'
    when store is null then null
    when (app.has_all_stores() or store = any (app.store_ids())) is not true then 'store_forbidden'
    when store <> expected_store then 'wrong_store'
  end
  from app.locate(kind, target)
$$;
grant execute on function app.standing_of to backoffice_request;

-- Writes share this lock and access changes take it alone, so no write commits after its author's removal.
create function app.lock_brand(brand uuid, mode text) returns void language plpgsql as $$
begin
  if mode = 'shared' then perform pg_advisory_xact_lock_shared(hashtextextended(brand::text, 0));
  elsif mode = 'exclusive' then perform pg_advisory_xact_lock(hashtextextended(brand::text, 0));
  end if;
end $$;

create function app.narrow_to(brand uuid, stores text, caller uuid) returns void language plpgsql as $$
begin
  perform set_config('app.brand_id', brand::text, true), set_config('app.store_ids', stores, true),
    set_config('app.caller_id', caller::text, true), set_config('role', 'backoffice_request', true);
end $$;

-- Checks the sign-in, reads the membership in the record's brand, and narrows the transaction to it.
-- No row: not signed in. No member_id: the record is unknown to the caller.
create function app.enter(sign_in uuid, kind text, target uuid, lock_mode text)
returns table (
  user_id uuid, awaits_deletion boolean, member_id uuid, role text, member_store_ids uuid[],
  brand_id uuid, currency text, timezone text, store_id uuid, covered_store_ids uuid[]
) language plpgsql as $$
declare
  place record := app.locate(kind, target);
begin
  if lock_mode <> 'none' then perform app.lock_brand(place.brand, lock_mode); end if;

  -- A later statement than the lock, so that it sees what the lock's last holder committed.
  select u.id, u.deletion_requested_at is not null, m.id, m.role, m.store_ids, b.id, b.currency, b.timezone
  into user_id, awaits_deletion, member_id, role, member_store_ids, brand_id, currency, timezone
  from sign_ins s
  join users u on u.id = s.user_id
  left join memberships m on m.user_id = u.id and m.brand_id = place.brand and m.status = 'active'
  left join brands b on b.id = m.brand_id
  where s.id = sign_in;
  if not found then return; end if;

  if member_id is not null then
    store_id := place.store;
    if store_id is not null then covered_store_ids := array[store_id];
    elsif role = 'owner' then covered_store_ids := array(select s.id from stores s where s.brand_id = place.brand);
    else covered_store_ids := member_store_ids;
    end if;
    perform app.narrow_to(brand_id, case role when 'owner' then 'all' else member_store_ids::text end, user_id);
  end if;
  return next;
end $$;

-- Narrows the transaction to one menu's store. A brand whose members all await deletion takes no orders.
create function app.enter_menu(slug text, lock_mode text)
returns table (brand_id uuid, currency text, timezone text, store_id uuid, takes_orders boolean)
language plpgsql as $$
begin
  perform app.lock_brand(s.brand_id, lock_mode) from stores s where s.public_slug = slug;

  select b.id, b.currency, b.timezone, s.id, s.online_ordering and exists (
    select from memberships m where m.brand_id = b.id and m.status = 'active' and not m.awaits_deletion)
  into brand_id, currency, timezone, store_id, takes_orders
  from stores s join brands b on b.id = s.brand_id
  where s.public_slug = slug;
  if not found then return; end if;

  perform app.narrow_to(brand_id, array[store_id]::text, store_id);
  return next;
end $$;

-- One statement, so that foreign keys are checked only once every table has lost the brand's rows.
create procedure app.erase_brand(brand uuid) language plpgsql as $$
begin
  execute (
    select format('with %s delete from brands where id = $1',
      string_agg(format('%I as (delete from %I where brand_id = $1)', 'erased_' || c.relname, c.relname), ', '))
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and a.attname = 'brand_id'
  ) using brand;
end $$;
