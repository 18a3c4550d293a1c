-- Digits of other scripts were left out of a number, and searched as they stood. These are each script's zero.
with scripts as (
  select string_agg(chr(zero + digit), '') as written, string_agg(digit::text, '') as latin
  from generate_series(0, 9) as digit, unnest(array[
    1632, 1776, 1984, 2406, 2534, 2662, 2790, 2918, 3046, 3174, 3302, 3430, 3558, 3664, 3792, 3872, 4160, 4240, 6112,
    6160, 6470, 6608, 6784, 6800, 6992, 7088, 7232, 7248, 42528, 43216, 43264, 43472, 43504, 43600, 44016, 66720, 68912,
    69734, 69872, 69942, 70096, 70384, 70736, 70864, 71248, 71360, 71472, 71904, 72016, 72784, 73040, 73120, 92768,
    92864, 93008, 123200, 123632, 125264]) as zero
)
update customers set
  phone_digits = regexp_replace(translate(normalize(phone, nfkd), written, latin), '[^0-9]', '', 'g'),
  search_key = concat_ws(' ', translate(search_key, written, latin),
    nullif(regexp_replace(translate(normalize(phone, nfkd), written, latin), '[^0-9]', '', 'g'), phone_digits))
from scripts
where concat(search_key, phone) ~ ('[' || written || ']');

-- The last six digits, which every way of writing one number shares.
alter table customers rename phone_digits to phone_tail;
alter table customers alter phone_tail type text collate "C" using right(phone_tail, 6);
alter index customers_brand_id_phone_digits_idx rename to customers_brand_id_phone_tail_idx;
