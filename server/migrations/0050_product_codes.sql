-- Neither code is unique: other systems' files repeat them.
alter table products add sku text, add sku_key text collate "C", add barcode text;
alter table products add search_key text collate "C" not null generated always as (
  name_key || coalesce(' ' || sku_key, '') || coalesce(' ' || lower(barcode collate "C"), '')) stored;
