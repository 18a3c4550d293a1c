import { dayOf, field, hasStore, inZone, routes, shiftTimesOn, type Shift } from '@backoffice/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DeleteButton, FormChoice, FormDateOrTime, FormScreen, FormText, StoreField } from '@/components/form';
import { Fact, Loaded, Section } from '@/components/ui';
import { nameOf } from '@/features/members/members';
import { useCoverText } from '@/features/members/wording';
import { useFormat } from '@/hooks/use-format';
import { useAll, useRead } from '@/hooks/use-read';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { useHoursText } from '../use-hours-text';
import { useZoneNote } from '../use-week-wording';

// The route takes two moments. The form asks for a day and what the brand's clocks show.
const clockTime = z.iso.time({ precision: -1 });
const schema = routes.createShift.input.extend({ day: field.day, start: clockTime, end: clockTime });

const clockValues = ({ start, end }: Shift, zone: string) => ({
  day: dayOf(start, zone),
  start: inZone(start, zone).toISOTime({ includeOffset: false }).slice(0, 5),
  end: inZone(end, zone).toISOTime({ includeOffset: false }).slice(0, 5),
});

function ShiftForm({ shift, day, memberId }: { shift?: Shift; day?: string; memberId?: string }) {
  const { t } = useTranslation('shifts');
  const { t: common } = useTranslation();
  const { brandId, storeId: chosenStoreId, timezone } = useScope();
  const { backTo } = useOpen();
  const format = useFormat();
  const hoursText = useHoursText();
  const storeName = useStoreName();
  const coverText = useCoverText();
  const zoneNote = useZoneNote();
  const [isDeleted, setIsDeleted] = useState(false);

  const form = useRecordForm({
    schema,
    record: shift,
    valuesOf: (saved) =>
      saved
        ? { storeId: saved.storeId, memberId: saved.memberId, note: saved.note ?? '', ...clockValues(saved, timezone) }
        : { storeId: chosenStoreId ?? undefined, memberId, day, start: '09:00', end: '17:00', note: '' },
    together: [['day', 'start', 'end']],
    save({ day, start, end, ...rest }, send, onlyChanged) {
      const fields = { ...rest, ...shiftTimesOn(day, start, end, timezone) };
      return shift ? send(routes.updateShift, onlyChanged(fields)) : send(routes.createShift, fields);
    },
    done: common('saved'),
    // The shift may be in another week than the one that the form was opened from.
    onSaved: ({ start }) => backTo('Shifts', { day: dayOf(start, timezone) }),
  });
  const [storeId, chosenDay, start, end] = useWatch({
    control: form.control,
    name: ['storeId', 'day', 'start', 'end'],
  });
  const length = hoursText([shiftTimesOn(chosenDay, start, end, timezone)]);
  const members = useAll(routes.listMemberships, { brandId, storeId, status: 'active' }, { enabled: !!storeId });

  const memberOptions = (members.data ?? []).map((member) => ({
    value: member.id,
    label: nameOf(member),
    // Someone who only covers here can work only while the cover lasts.
    detail: hasStore(member, storeId)
      ? (member.email ?? undefined)
      : member.assignments
          .filter((cover) => hasStore(cover, storeId))
          .map(coverText)
          .join('; '),
  }));
  // A past shift may belong to someone who has since left the store.
  if (shift && !memberOptions.some(({ value }) => value === shift.memberId))
    memberOptions.push({ value: shift.memberId, label: format.person(shift.memberName), detail: undefined });

  return (
    <FormScreen title={t(shift ? 'editShift' : 'newShift')} form={form} isDeleted={isDeleted}>
      <Section>
        {shift ? (
          <Fact label={common('store')} value={storeName(shift.storeId) ?? ''} />
        ) : (
          <StoreField form={form} name="storeId" />
        )}
        <FormChoice
          form={form}
          name="memberId"
          label={t('member')}
          hint={storeId ? undefined : t('chooseStoreFirst')}
          options={memberOptions}
        />
        {members.isError && <Loaded reading={members}>{() => null}</Loaded>}
        <FormDateOrTime form={form} name="day" mode="date" label={t('day')} />
        <FormDateOrTime form={form} name="start" mode="time" label={t('start')} hint={zoneNote} />
        <FormDateOrTime
          form={form}
          name="end"
          mode="time"
          label={t('end')}
          hint={end < start ? `${t('endsNextDay')} · ${length}` : length}
        />
        <FormText form={form} name="note" kind="notes" label={common('note')} />
      </Section>
      {shift && (
        <DeleteButton
          label={t('deleteShift')}
          question={{
            title: t('deleteTitle'),
            detail: t('deleteDetail', { name: format.person(shift.memberName), day: format.date(shift.start) }),
          }}
          remove={(send) =>
            send(routes.deleteShift, { id: shift.id, expected: { memberId: shift.memberId, start: shift.start } })
          }
          done={t('deleted')}
          onDeleted={() => setIsDeleted(true)}
        />
      )}
    </FormScreen>
  );
}

export const NewShiftScreen = () => <ShiftForm {...useParams<'NewShift'>()} />;

export function EditShiftScreen() {
  const { shift } = useParams<'EditShift'>();
  return <ShiftForm shift={useRead(routes.getShift, { id: shift.id }).data ?? shift} />;
}
