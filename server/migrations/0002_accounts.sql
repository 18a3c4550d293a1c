create table secrets (
  name text primary key,
  value text not null
);
call app.close_to_requests('secrets');

create table users (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  email text not null constraint users_email_key unique,
  password_hash text not null,
  locale text not null,
  deletion_requested_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on users (deletion_requested_at) where deletion_requested_at is not null;
call app.close_to_requests('users');

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  generation integer not null default 0,
  refreshed_at timestamptz(3) not null
);
create index on sign_ins (user_id);
call app.close_to_requests('sign_ins');

create table password_resets (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  wrong_tries integer not null default 0,
  expires_at timestamptz(3) not null
);
call app.close_to_requests('password_resets');

-- Counts toward the limits on sign-ins, sign-ups and public orders. The key is a digest, so it names nobody.
create table attempts (
  key text primary key,
  count integer not null,
  resets_at timestamptz(3) not null
);
call app.close_to_requests('attempts');

-- The caller is a user, or the store of a public order.
create table idempotency_keys (
  caller_id uuid not null,
  route text not null,
  key text not null,
  digest text not null,
  record_id uuid,
  created_at timestamptz(3) not null,
  primary key (caller_id, route, key)
);
alter table idempotency_keys enable row level security;
create policy scope on idempotency_keys using (caller_id = (select app.caller_id()));
grant select, insert, update on idempotency_keys to backoffice_request;
