import { randomUUID } from 'node:crypto';
import { fold, type ImportOptions } from '@backoffice/core';
import { isAnyOf } from '../../../db/filters';
import type { MemberContext } from '../../../http/context';
import { isSamePhone, phoneTail } from '../../customers/phones';
import { customerColumns } from '../../customers/rows';
import { byId, indexBy, keysIn, matchRows, type Way } from '../matching';
import { changedFields, needRight, willBeSaved, type Plan } from '../plan';
import type { CustomerEntry } from '../reading/customer-file';
import type { CustomerField } from '../reading/headings';
import { phoneIndex } from './phone-index';
import { saveCustomers } from './save';

interface Keyed {
  id?: string;
  name?: string;
  email?: string | null;
  phone?: string | null;
}

const lacksEmail = ({ email }: Keyed) => !email;
const lacksContact = ({ email, phone }: Keyed) => !email && !phone;
const ways: Way<Keyed, CustomerField>[] = [
  byId,
  { field: 'email', index: indexBy(({ email }: Keyed) => email) },
  // A phone matches only where the emails do not differ.
  { field: 'phone', index: phoneIndex, rows: lacksEmail },
  { field: 'phone', index: phoneIndex, rows: ({ email }) => email, records: lacksEmail, allowsTwins: true },
  // Or the same file would add such a person again each time.
  { field: 'name', index: indexBy(({ name }: Keyed) => name), rows: lacksContact, records: lacksContact },
];

const candidatesFor = ({ db, brand }: MemberContext, entries: CustomerEntry[], { dryRun }: ImportOptions) =>
  db
    .selectFrom('customers')
    .select(customerColumns)
    .where('brandId', '=', brand.id)
    .where(({ or }) =>
      or([
        isAnyOf('id', keysIn(entries.map(({ id }) => id))),
        isAnyOf('email', keysIn(entries.map(({ email }) => email))),
        isAnyOf(
          'phoneTail',
          keysIn(
            entries.map(({ phone }) => phone),
            phoneTail,
          ),
        ),
        isAnyOf(
          'nameKey',
          keysIn(
            entries.filter(lacksContact).map(({ name }) => name),
            fold,
          ),
        ),
      ]),
    )
    .orderBy('id')
    .$if(!dryRun, (query) => query.forNoKeyUpdate())
    .execute();
type Stored = Awaited<ReturnType<typeof candidatesFor>>[number];

function stepOf(context: MemberContext, entry: CustomerEntry, before: Stored | undefined) {
  const { remarks, name, email, notes, points, marketingConsent } = entry;
  const isRewritten =
    entry.phone && before?.phone && entry.phone !== before.phone && isSamePhone(entry.phone, before.phone);
  const contact = { name, phone: isRewritten ? undefined : entry.phone, email, notes };
  const after = { ...contact, ...(!before && { points, marketingConsent: marketingConsent ?? false }) };
  if (before) {
    if ((points ?? before.points) !== before.points) remarks.note('points', 'only_when_new');
    if (marketingConsent === !before.marketingConsent) remarks.note('consent', 'only_when_new');
    if (changedFields({ before, after }).length > 0)
      needRight(context, remarks, { right: 'customers.edit', field: null });
  } else {
    if (!name && remarks.isSound) remarks.problem('name', 'name_missing');
    if (points) needRight(context, remarks, { right: 'customers.edit', field: 'points' });
  }
  return { id: before?.id ?? randomUUID(), remarks, name: name ?? before?.name ?? '', before, after };
}
export type CustomerStep = ReturnType<typeof stepOf>;

export async function planCustomers(
  context: MemberContext,
  entries: CustomerEntry[],
  options: ImportOptions,
): Promise<Plan> {
  const matches = matchRows(entries, await candidatesFor(context, entries, options), ways);
  const steps = entries.map((entry) => stepOf(context, entry, matches.get(entry)));
  return { steps, save: () => saveCustomers(context, steps.filter(willBeSaved)) };
}
