-- A store's sales queue for its next order number. A sale writes these rows before it joins that queue, and so before
-- its order exists.
alter table order_lines alter constraint order_lines_order_id_brand_id_store_id_fkey deferrable initially deferred;
alter table payments alter constraint payments_order_id_brand_id_store_id_fkey deferrable initially deferred;
alter table order_events alter constraint order_events_order_id_brand_id_store_id_fkey deferrable initially deferred;
