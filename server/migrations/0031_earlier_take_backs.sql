-- Release 0.1.0 kept each refund's time and amount, and how many units an order had got back in all, but not by which
-- refund. They go to the refund of exactly their value, or else to the last. Other amounts are shared in proportion.

create function app.in_proportion(amount bigint, weights bigint[]) returns bigint[] language sql immutable
return array(
  select coalesce(div(2 * amount * so_far + whole, 2 * whole) - div(2 * amount * (so_far - weight) + whole, 2 * whole), 0)
  from (
    select place, weight, sum(weight) over (order by place) as so_far, nullif(sum(weight) over (), 0) as whole
    from unnest(weights) with ordinality as given (weight, place)
  ) as running
  order by place)::bigint[];

create function app.plus(one bigint[], other bigint[], sign integer) returns bigint[] language sql immutable
return array(select a + sign * b from unnest(one, other) with ordinality as pair (a, b, place) order by place);

do $$
declare
  sale record;
  event record;
  -- Each list of amounts holds every rate's net, and then every rate's tax.
  pool bigint[];
  part bigint[];
begin
  for sale in
    select o.id, o.brand_id, o.store_id, o.created_at, o.total_minor - o.refunded_minor as unrefunded, rates.*,
      case o.status when 'cancelled' then o.total_minor else o.refunded_minor end as taken,
      (select coalesce(jsonb_agg(jsonb_build_object(
          'productId', product_id, 'qty', refunded_qty, 'totalMinor', total_minor / qty * refunded_qty)), '[]')
        from order_lines where order_id = o.id and refunded_qty > 0) as products
    from orders o, lateral (
      select array_agg(rate order by rate) as percentages,
        array_agg(net order by rate) || array_agg(tax order by rate) as sold,
        array_agg(units_net order by rate) || array_agg(units_tax order by rate) as units,
        sum(units_net + units_tax)::bigint as units_amount, sum(units_net) + round(sum(exact_tax)) as units_price
      from (
        select rate, net, tax, units_net, exact_tax,
          least(tax, round(sum(exact_tax) over upward) - round(sum(exact_tax) over upward - exact_tax))::bigint as units_tax
        from (
          select tax_rate_pct as rate, sum(total_minor)::bigint as net, sum(tax_minor)::bigint as tax,
            sum(total_minor / qty * refunded_qty)::bigint as units_net
          from order_lines where order_id = o.id group by 1
        ) as sums, lateral (select units_net * rate * 0.01 as exact_tax) as exact
        window upward as (order by rate)
      ) as by_rate
    ) as rates
    where o.id in (
      select order_id from payments where kind = 'refund' union select order_id from order_lines where refunded_qty > 0)
  loop
    pool := app.plus(
      sale.units, app.in_proportion(sale.taken - sale.units_amount, app.plus(sale.sold, sale.units, -1)), 1);
    for event in
      with events as (
        select at, sum(amount_minor)::bigint as amount from payments where order_id = sale.id and kind = 'refund' group by at
        union all
        select at, sale.unrefunded from order_events
        where order_id = sale.id and status = 'cancelled' and (sale.unrefunded > 0 or sale.taken = 0)
      )
      select at, amount, row_number() over (order by amount = sale.units_price desc, at desc) = 1 as has_units
      from (select * from events union all select sale.created_at, 0 where not exists (select from events)) as known
      order by has_units desc, at
    loop
      part := case when event.has_units and event.amount = sale.units_price
        then app.plus(sale.units, app.in_proportion(event.amount - sale.units_amount, app.plus(pool, sale.units, -1)), 1)
        else app.in_proportion(event.amount, pool) end;
      pool := app.plus(pool, part, -1);
      insert into take_backs (brand_id, store_id, order_id, at, amount_minor, rates, products)
      select sale.brand_id, sale.store_id, sale.id, event.at, event.amount,
        jsonb_agg(jsonb_build_object(
          'ratePct', rate, 'netMinor', part[place], 'taxMinor', part[place + cardinality(sale.percentages)])),
        case when event.has_units then sale.products else '[]' end
      from unnest(sale.percentages) with ordinality as given (rate, place);
    end loop;
  end loop;
end $$;

drop function app.in_proportion, app.plus;
