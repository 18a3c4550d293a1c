// What has happened in a store, dated as Reports dates it.
import { sql } from 'kysely';
import { column, PAGE_SIZE, type Source } from './source';
import { localTime, moneyCells, nameOfMember, pageInTime, pageWithVoids, type Timed } from './timeline';

type Cells<Key extends string> = Record<Key, string | number | null>;

type SalesRow = Cells<'day' | 'ratePct' | 'netMinor' | 'taxMinor' | 'totalMinor'>;

export const sales: Source<SalesRow> = {
  columns: [
    column('day', 'plain', 'Date', 'Fecha'),
    column('ratePct', 'number', 'Tax rate %', 'Tasa de impuesto %'),
    column('netMinor', 'money', 'Net', 'Neto'),
    column('taxMinor', 'money', 'Tax', 'Impuesto'),
    column('totalMinor', 'money', 'Total'),
  ],
  async page({ db }, { storeId, from = '-infinity', to = 'infinity', after }) {
    const { rows } = await sql<SalesRow>`
      select day, rate_pct, amount_minor as net_minor, tax_minor, amount_minor + tax_minor as total_minor
      from period_totals
      where store_id = ${storeId} and measure = 'rate' and span = 'day' and (amount_minor, tax_minor) <> (0, 0)
        and (day, rate_pct) > (${after?.day ?? from}::date, ${after?.ratePct ?? -1}::numeric)
        and day between ${after?.day ?? from}::date and ${to}::date
      order by day, key, rate_pct limit ${sql.lit(PAGE_SIZE)}`.execute(db);
    return rows;
  },
};

type OrderRow = Timed &
  Cells<'number' | 'placedAt' | 'completedAt' | 'status' | 'channel' | 'employee' | 'customer' | 'name' | 'addons'> &
  Cells<
    'qty' | 'unitPriceMinor' | 'discountMinor' | 'netMinor' | 'taxRatePct' | 'taxMinor' | 'totalMinor' | 'refundedQty'
  >;

export const orders: Source<OrderRow> = {
  columns: [
    column('number', 'plain', 'Order', 'Pedido'),
    column('placedAt', 'plain', 'Placed', 'Creado'),
    column('completedAt', 'plain', 'Completed', 'Completado'),
    column('status', 'text', 'Status', 'Estado'),
    column('channel', 'plain', 'Channel', 'Canal'),
    column('employee', 'text', 'Employee', 'Empleado'),
    { ...column('customer', 'text', 'Customer', 'Cliente'), right: 'customers.read' },
    column('name', 'text', 'Product', 'Producto'),
    column('addons', 'text', 'Add-ons', 'Extras'),
    column('qty', 'plain', 'Quantity', 'Cantidad'),
    column('unitPriceMinor', 'money', 'Unit price', 'Precio unitario'),
    column('discountMinor', 'money', 'Discount', 'Descuento'),
    column('netMinor', 'money', 'Net', 'Neto'),
    column('taxRatePct', 'number', 'Tax rate %', 'Tasa de impuesto %'),
    column('taxMinor', 'money', 'Tax', 'Impuesto'),
    column('totalMinor', 'money', 'Total'),
    column('refundedQty', 'plain', 'Refunded quantity', 'Cantidad reembolsada'),
  ],
  async page(context, request) {
    const dated = sql`
      select *, case when completed_at is null then created_at else completed_at end as moment, number as tie from orders`;
    const { rows } = await sql<OrderRow>`
      with page as materialized (
        select id, moment, tie, number, status, channel, ${localTime(context, 'completedAt')} as completed_at,
          ${localTime(context, 'createdAt')} as placed_at, ${nameOfMember('employeeId')} as employee,
          (select name from customers where id = customer_id) as customer
        from ${pageInTime(context, request, dated)} as sale
      )
      select page.*, line.* from page, lateral (
        select position, name, qty, refunded_qty, total_minor / qty + unit_discount_minor as unit_price_minor,
          qty * unit_discount_minor as discount_minor, total_minor as net_minor, tax_rate_pct, tax_minor,
          total_minor + tax_minor as total_minor,
          (select string_agg(addon ->> 'name', ', ') from jsonb_array_elements(addons) as addon) as addons
        from order_lines where order_id = page.id offset 0
      ) as line
      order by moment, tie, position`.execute(context.db);
    return rows;
  },
};

type MoneyRow = Timed & Cells<'time' | 'kind' | 'amountMinor' | 'employee' | 'note'>;
type PaymentRow = MoneyRow & Cells<'number' | 'method' | 'reference'>;

export const payments: Source<PaymentRow> = {
  columns: [
    column('time', 'plain', 'Date', 'Fecha'),
    column('number', 'plain', 'Order', 'Pedido'),
    column('kind', 'plain', 'Kind', 'Tipo'),
    column('method', 'text', 'Method', 'Método'),
    column('amountMinor', 'money', 'Amount', 'Importe'),
    column('employee', 'text', 'Employee', 'Empleado'),
    column('reference', 'text', 'Reference', 'Referencia'),
    column('note', 'text', 'Reason', 'Motivo'),
  ],
  async page(context, request) {
    const { rows } = await sql<PaymentRow>`
      select ${moneyCells(context, 'reason')}, sign * app.net_payment(kind, amount_minor) as amount_minor,
        (select name from payment_methods where id = method_id) as method, sale.*
      from ${pageWithVoids(context, request, 'payments')} as money,
        lateral (select number, external_payment_ref as reference from orders where id = order_id offset 0) as sale
      order by moment, tie, sign desc`.execute(context.db);
    return rows;
  },
};

export const cash: Source<MoneyRow> = {
  columns: [
    column('time', 'plain', 'Date', 'Fecha'),
    column('kind', 'plain', 'Kind', 'Tipo'),
    column('amountMinor', 'money', 'Amount', 'Importe'),
    column('employee', 'text', 'Employee', 'Empleado'),
    column('note', 'text', 'Note', 'Nota'),
  ],
  async page(context, request) {
    const { rows } = await sql<MoneyRow>`
      select ${moneyCells(context, 'note')}, sign * app.into_drawer(kind, amount_minor) as amount_minor
      from ${pageWithVoids(context, request, 'cash_entries')} as money
      order by moment, tie, sign desc`.execute(context.db);
    return rows;
  },
};

type HoursRow = Timed & Cells<'employee' | 'start' | 'finish' | 'hours' | 'note'>;

export const hours: Source<HoursRow> = {
  columns: [
    column('employee', 'text', 'Employee', 'Empleado'),
    column('start', 'plain', 'Start', 'Inicio'),
    column('finish', 'plain', 'End', 'Fin'),
    column('hours', 'number', 'Hours', 'Horas'),
    column('note', 'text', 'Note', 'Nota'),
  ],
  async page(context, request) {
    const { rows } = await sql<HoursRow>`
      select moment, tie, note, ${nameOfMember('memberId')} as employee, ${localTime(context, 'moment')} as start,
        ${localTime(context, 'endsAt')} as finish, round(extract(epoch from ends_at - moment) / 3600, 4) as hours
      from ${pageInTime(context, request, sql`select *, starts_at as moment, id as tie from shifts`)} as shift
      order by moment, tie`.execute(context.db);
    return rows;
  },
};
