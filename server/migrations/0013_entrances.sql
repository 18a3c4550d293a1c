-- Each entrance answers with one JSON value, which the driver reads faster than a row of columns.
drop function app.enter, app.enter_menu;

-- Checks the sign-in, reads the membership in the record's brand, and narrows the transaction to it.
-- Null: not signed in. No memberId: the record is unknown to the caller.
create function app.enter(sign_in uuid, kind text, target uuid, lock_mode text) returns json language plpgsql as $$
declare
  place record := app.locate(kind, target);
  caller record;
  covered uuid[];
begin
  if lock_mode <> 'none' then perform app.lock_brand(place.brand, lock_mode); end if;

  -- A later statement than the lock, so that it sees what the lock's last holder committed.
  select u.id, u.deletion_requested_at is not null as awaits_deletion, m.id as member_id, m.role, m.store_ids,
    b.currency, b.timezone
  into caller
  from sign_ins s
  join users u on u.id = s.user_id
  left join memberships m on m.user_id = u.id and m.brand_id = place.brand and m.status = 'active'
  left join brands b on b.id = m.brand_id
  where s.id = sign_in;
  if not found then return null; end if;

  if caller.member_id is not null then
    if place.store is not null then covered := array[place.store];
    elsif caller.role = 'owner' then covered := array(select id from stores where brand_id = place.brand);
    else covered := caller.store_ids;
    end if;
    perform app.narrow_to(
      place.brand, case caller.role when 'owner' then 'all' else caller.store_ids::text end, caller.id);
  end if;
  return json_build_object(
    'userId', caller.id, 'awaitsDeletion', caller.awaits_deletion, 'memberId', caller.member_id,
    'member', json_build_object('role', caller.role, 'storeIds', caller.store_ids),
    'brand', json_build_object('id', place.brand, 'currency', caller.currency, 'timezone', caller.timezone),
    'storeId', place.store, 'storeIds', covered);
end $$;

-- Narrows the transaction to one menu's store. A brand whose members all await deletion takes no orders.
create function app.enter_menu(slug text, lock_mode text) returns json language plpgsql as $$
declare
  menu record;
begin
  perform app.lock_brand(brand_id, lock_mode) from stores where public_slug = slug;

  select s.brand_id, b.currency, b.timezone, s.id as store_id, s.online_ordering and exists (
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
