-- Every phone polls the low levels. No index has on_hand, so a sale changes none unless a level becomes low.
create index on stock_items (brand_id, store_id) where low;

-- Holds all that a customer's spend needs, and lets their list skip other stores' orders without reading them.
drop index orders_customer_id_created_at_idx;
create index on orders (customer_id, created_at, number, id, store_id) include (brand_id, sales_minor, sale_count)
  where customer_id is not null;

create index on purchase_orders (brand_id, status, seq);
