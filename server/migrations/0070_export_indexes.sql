-- An export reads a store's history page by page, in the order of the time by which Reports dates each row.
-- Under a row policy an index serves a CASE, but not the COALESCE that says the same.
create index orders_by_date on orders
  (store_id, (case when completed_at is null then created_at else completed_at end), number);
create index payments_by_date on payments (store_id, at, seq);
create index voided_payments on payments (store_id, voided_at, seq) where voided_at is not null;
create index voided_cash_entries on cash_entries (store_id, voided_at, seq) where voided_at is not null;

grant execute on function app.net_payment, app.into_drawer to backoffice_request;
