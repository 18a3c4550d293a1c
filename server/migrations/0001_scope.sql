-- The second wall. Requests run as backoffice_request, which sees only the rows of the scope set by app.enter.
create extension if not exists btree_gist;
create extension if not exists pg_trgm;

create schema app;
grant usage on schema app, public to backoffice_request;
alter default privileges revoke execute on functions from public;

-- A setting resets to the empty string, not to null.
create function app.brand_id() returns uuid language sql stable
  return nullif(current_setting('app.brand_id', true), '')::uuid;

-- Null for an owner, who has every store.
create function app.store_ids() returns uuid[] language sql stable
  return nullif(nullif(current_setting('app.store_ids', true), ''), 'all')::uuid[];

create function app.has_all_stores() returns boolean language sql stable
  return current_setting('app.store_ids', true) = 'all';

create function app.caller_id() returns uuid language sql stable
  return nullif(current_setting('app.caller_id', true), '')::uuid;

grant execute on function app.brand_id, app.store_ids, app.has_all_stores, app.caller_id to backoffice_request;

-- One policy a table, since two would be joined by OR. The CASE keeps the planner from counting the brand and
-- store a second time beside the query's own filter, which would make it expect far too few rows.
create procedure app.protect(target regclass, privileges text, brand_column text, store_column text)
language plpgsql as $$
begin
  execute format('alter table %s enable row level security', target);
  execute format('grant %s on %s to backoffice_request', privileges, target);
  execute format(
    'create policy scope on %s using (case when %I = (select app.brand_id()) then %s else false end)',
    target, brand_column,
    case when store_column is null then 'true'
      else format('(select app.has_all_stores()) or %I = any ((select app.store_ids())::uuid[])', store_column) end);
end $$;

create procedure app.protect_by_brand(target regclass, privileges text default 'select, insert, update, delete')
language sql as $$ call app.protect(target, privileges, 'brand_id', null) $$;

create procedure app.protect_by_store(target regclass, privileges text default 'select, insert, update, delete')
language sql as $$ call app.protect(target, privileges, 'brand_id', 'store_id') $$;

create procedure app.close_to_requests(target regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', target);
  execute format('create policy scope on %s using (false)', target);
end $$;
