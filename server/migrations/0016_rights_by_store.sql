create or replace function app.locate(kind text, target uuid, out brand uuid, out store uuid)
language plpgsql stable as $$
begin
  case kind
    when 'brands' then select id into brand from brands where id = target;
    when 'stores' then select brand_id, id into brand, store from stores where id = target;
    when 'orders' then select brand_id, store_id into brand, store from orders where id = target;
    when 'stock_items' then select brand_id, store_id into brand, store from stock_items where id = target;
    when 'order_lines' then select brand_id, store_id into brand, store from order_lines where id = target;
    when 'payments' then select brand_id, store_id into brand, store from payments where id = target;
    when 'payment_methods' then select brand_id, store_id into brand, store from payment_methods where id = target;
    when 'cash_entries' then select brand_id, store_id into brand, store from cash_entries where id = target;
    when 'purchase_orders' then select brand_id, store_id into brand, store from purchase_orders where id = target;
    when 'purchase_lines' then select brand_id, store_id into brand, store from purchase_lines where id = target;
    when 'purchase_receipts' then select brand_id, store_id into brand, store from purchase_receipts where id = target;
    when 'shifts' then select brand_id, store_id into brand, store from shifts where id = target;
    when 'tills' then select brand_id, store_id into brand, store from tills where id = target;
    when 'products' then select brand_id into brand from products where id = target;
    when 'customers' then select brand_id into brand from customers where id = target;
    when 'memberships' then select brand_id into brand from memberships where id = target;
    when 'categories' then select brand_id into brand from categories where id = target;
    when 'items' then select brand_id into brand from items where id = target;
    when 'suppliers' then select brand_id into brand from suppliers where id = target;
    when 'roles' then select brand_id into brand from roles where id = target;
    when 'assignments' then select brand_id into brand from assignments where id = target;
  end case;
end $$;

-- A membership's own grant, and its assignments that have started and not ended. `gives` is the name of a built-in
-- role, or the rights that a named role lists.
create function app.grants_at(member uuid, moment timestamptz)
returns table (seq bigint, store_ids uuid[], gives text[], described json) language sql stable as $$
  select held.seq, held.store_ids, coalesce(named.permissions, array[held.role::text]), json_build_object(
    'storeIds', held.store_ids,
    'endsAt', to_char(held.ends_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'role', case when named.id is null then to_json(held.role) else json_build_object(
      'id', named.id, 'name', named.name, 'permissions', named.permissions,
      'managersMayInvite', named.managers_may_invite) end)
  from (
    select 0::bigint as seq, role, role_id, store_ids, null::timestamptz as ends_at from memberships where id = member
    union all
    select seq, role, role_id, store_ids, ends_at from assignments
    where member_id = member and tstzrange(starts_at, ends_at) @> moment
  ) as held
  left join lateral (select * from roles where id = held.role_id offset 0) as named on true
$$;
grant execute on function app.grants_at to backoffice_request;

drop function app.enter;

-- Checks the sign-in, reads the grants held in the record's brand, and narrows the transaction to the stores of those
-- that give the route's right. `givers` comes from the permission table; null lets every grant count.
-- Null: not signed in. No memberId: the record is unknown to the caller.
create function app.enter(sign_in uuid, kind text, target uuid, lock_mode text, moment timestamptz, givers text[])
returns json language plpgsql as $$
declare
  place record := app.locate(kind, target);
  caller record;
  grants json[];
  scope uuid[] := '{}';
  every_store uuid[];
  is_shut boolean;
begin
  if lock_mode <> 'none' then perform app.lock_brand(place.brand, lock_mode); end if;

  -- A later statement than the lock, so that it sees what the lock's last holder committed.
  for caller in
    select u.id, u.deletion_requested_at is not null as awaits_deletion, m.id as member_id, m.role = 'owner' as is_owner,
      b.currency, b.timezone, held.*
    from sign_ins s
    join users u on u.id = s.user_id
    left join memberships m on m.user_id = u.id and m.brand_id = place.brand and m.status = 'active' and not m.suspended
    left join brands b on b.id = m.brand_id
    left join app.grants_at(m.id, moment) as held on true
    where s.id = sign_in
  loop
    grants := grants || caller.described;
    if givers is null or caller.gives && givers then scope := scope || caller.store_ids; end if;
  end loop;
  if not found then return null; end if;
  if caller.member_id is null then return json_build_object('awaitsDeletion', caller.awaits_deletion); end if;

  if place.store is null and caller.is_owner then
    every_store := array(select id from stores where brand_id = place.brand);
  elsif place.store is not null and lock_mode <> 'none' then
    is_shut := archived from stores where id = place.store;
  end if;
  perform app.narrow_to(place.brand, case when caller.is_owner then 'all' else scope::text end, caller.id);
  return json_build_object(
    'userId', caller.id, 'awaitsDeletion', caller.awaits_deletion, 'memberId', caller.member_id, 'grants', grants,
    'brand', json_build_object('id', place.brand, 'currency', caller.currency, 'timezone', caller.timezone),
    'storeId', place.store, 'everyStoreId', every_store, 'isShut', is_shut);
end $$;

-- The same for a till's key, which has one store. Null: the key is unknown or stopped, or its store is shut.
create function app.enter_as_till(hash text, kind text, target uuid, lock_mode text)
returns json language plpgsql as $$
declare
  place record := app.locate(kind, target);
  till record;
begin
  if lock_mode <> 'none' then perform app.lock_brand(place.brand, lock_mode); end if;

  select t.id, t.brand_id, t.store_id, t.may_refund, b.currency, b.timezone into till
  from tills t join brands b on b.id = t.brand_id join stores s on s.id = t.store_id
  where t.key_hash = hash and not s.archived;
  if not found then return null; end if;
  if till.brand_id is distinct from place.brand then return '{}'; end if;

  perform app.narrow_to(till.brand_id, array[till.store_id]::text, till.id);
  return json_build_object(
    'memberId', till.id, 'till', json_build_object('storeId', till.store_id, 'mayRefund', till.may_refund),
    'brand', json_build_object('id', till.brand_id, 'currency', till.currency, 'timezone', till.timezone),
    'storeId', place.store);
end $$;

-- Requests cannot reach sign-ins. This ends those of one active member, and only for an owner of their brand.
create function app.end_sign_ins_of(member uuid) returns void
language sql security definer set search_path = public, pg_temp as $$
  delete from sign_ins where user_id = (
    select user_id from memberships
    where id = member and brand_id = app.brand_id() and status = 'active' and app.has_all_stores())
$$;
grant execute on function app.end_sign_ins_of to backoffice_request;
