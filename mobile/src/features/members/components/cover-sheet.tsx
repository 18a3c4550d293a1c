import { addDays, field, inZone, isOwner, problem, roleAndStores, routes, type Membership } from '@backoffice/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDateOrTime, FormSheet, FormSwitch } from '@/components/form';
import { useFormat } from '@/hooks/use-format';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useRoles } from '../use-roles';
import { GrantChanges } from './grant-changes';
import { GrantFields } from './grant-fields';

// The route takes two moments. The form asks for whole days on the brand's clocks.
const schema = roleAndStores
  .safeExtend({ firstDay: field.day, hasEnd: z.boolean(), lastDay: field.day })
  .refine(
    ({ firstDay, hasEnd, lastDay }) => !hasEnd || firstDay <= lastDay,
    problem(
      { en: 'The last day cannot be before the first', es: 'El último día no puede ser anterior al primero' },
      'lastDay',
    ),
  );

export function CoverSheet({ member, onClose }: { member: Membership; onClose: () => void }) {
  const { t } = useTranslation(['members', 'common']);
  const { timezone } = useScope();
  const today = useFormat().today();
  const { roles, grantOf, coverOf } = useRoles();
  const startOf = (day: string) => inZone(day, timezone).toISO();
  const form = useSaveForm({
    schema,
    values: { role: 'manager', roleId: null, storeIds: [], firstDay: today, hasEnd: true, lastDay: addDays(today, 6) },
    save: ({ firstDay, hasEnd, lastDay, ...grant }, send) =>
      send(routes.createAssignment, {
        ...grant,
        memberId: member.id,
        startsAt: firstDay > today ? startOf(firstDay) : null,
        endsAt: hasEnd ? startOf(addDays(lastDay, 1)) : null,
      }),
    fieldOf: (sent) => (sent === 'endsAt' ? 'lastDay' : sent),
    done: t('common:saved'),
    onSaved: onClose,
  });
  const { hasEnd, ...choice } = useWatch({ control: form.control });
  const [held, added] = [[grantOf(member), ...coverOf(member)], grantOf(choice)];
  return (
    <FormSheet form={form} title={t('addCover')} onClose={onClose}>
      <GrantFields form={form} roles={roles.filter((role) => !isOwner(role))} />
      <FormDateOrTime form={form} name="firstDay" mode="date" label={t('firstDay')} />
      <FormSwitch form={form} name="hasEnd" label={t('endsByItself')} />
      {hasEnd && <FormDateOrTime form={form} name="lastDay" mode="date" label={t('lastDay')} hint={t('lastDayHint')} />}
      {added.storeIds.length > 0 && <GrantChanges before={held} after={[...held, added]} />}
    </FormSheet>
  );
}
