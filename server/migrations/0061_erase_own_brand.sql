-- Requests may not delete from most tables. This erases the request's brand whole, and only for an owner.
create function app.erase_own_brand() returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if app.has_all_stores() then call app.erase_brand(app.brand_id()); end if;
end $$;
grant execute on function app.erase_own_brand to backoffice_request;
