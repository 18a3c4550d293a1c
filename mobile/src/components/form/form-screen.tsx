import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, Notice, Screen, Sheet, toast, type FrameProps, type SheetProps } from '@/components/ui';
import type { SaveState } from '@/hooks/use-save-form';

interface Saving {
  form: SaveState;
  /** "Save", unless given. */
  submitLabel?: string;
}

async function mayLeave(form: SaveState): Promise<boolean> {
  if (form.wasSaved()) return true;
  if (form.isSaving) toast({ tone: 'amber', title: t('stillSaving'), detail: t('stillSavingDetail') });
  if (form.isSaving || !form.isDirty) return true;
  return confirm({
    icon: 'trash-outline',
    title: t('discardTitle'),
    detail: t('discardDetail'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
  });
}

export function useCloseWhenSpent({ isSpent }: Pick<SaveState, 'isSpent'>, close: () => void): void {
  const closeNow = useEffectEvent(close);
  useEffect(() => {
    if (isSpent) closeNow();
  }, [isSpent]);
}

/** Why the form is not saved, or that this is still being found out. */
export function SaveNotice({ form: { failure, isInDoubt } }: { form: SaveState }) {
  const { t } = useTranslation();
  if (isInDoubt) return <Notice title={t('inDoubt')} detail={t('inDoubtDetail')} />;
  return failure ? <Notice tone="red" title={failure.title} detail={failure.detail} /> : null;
}

export function SaveBar({ form, submitLabel }: Saving) {
  const { t } = useTranslation();
  return (
    <>
      <SaveNotice form={form} />
      <Button label={submitLabel ?? t('save')} onPress={form.submit} busy={form.isSaving} />
    </>
  );
}

/** A page of sections over one button. It asks before dropping what was typed, and closes once `isDeleted`. */
export function FormScreen({
  form,
  submitLabel,
  footer,
  isDeleted,
  ...screen
}: Saving & FrameProps & { isDeleted?: boolean }) {
  const navigation = useNavigation();
  useCloseWhenSpent({ isSpent: form.isSpent || !!isDeleted }, navigation.goBack);
  usePreventRemove(
    form.isDirty || form.isSaving,
    ({ data }) =>
      void Promise.resolve(isDeleted || mayLeave(form)).then((may) => may && navigation.dispatch(data.action)),
  );
  return (
    <Screen
      {...screen}
      submitCount={form.submitCount}
      footer={
        <>
          {footer}
          <SaveBar form={form} submitLabel={submitLabel} />
        </>
      }
    />
  );
}

/** The same for a few fields in a bottom sheet. */
export function FormSheet({ form, submitLabel, onClose, ...sheet }: Saving & Omit<SheetProps, 'footer'>) {
  useCloseWhenSpent(form, onClose);
  return (
    <Sheet
      {...sheet}
      submitCount={form.submitCount}
      onClose={() => void mayLeave(form).then((may) => may && onClose())}
      footer={<SaveBar form={form} submitLabel={submitLabel} />}
    />
  );
}
