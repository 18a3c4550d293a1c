import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Button, confirm, Notice, Screen, Sheet, type FrameProps, type SheetProps } from '@/components/ui';
import type { SaveState } from '@/hooks/use-save-form';

interface Saving {
  form: SaveState;
  /** "Save", unless given. */
  submitLabel?: string;
}

const mayDiscard = async (form: SaveState): Promise<boolean> =>
  !form.isDirty ||
  form.wasSaved() ||
  confirm({
    icon: 'trash-outline',
    title: t('discardTitle'),
    detail: t('discardDetail'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
  });

export function SaveBar({ form, submitLabel }: Saving) {
  const { t } = useTranslation();
  return (
    <>
      {form.failure && <Notice tone="red" title={form.failure.title} detail={form.failure.detail} />}
      <Button label={submitLabel ?? t('save')} onPress={form.submit} busy={form.isSaving} />
    </>
  );
}

/** A page of sections over one button. It asks before dropping what was typed. */
export function FormScreen({ form, submitLabel, footer, ...screen }: Saving & FrameProps) {
  const navigation = useNavigation();
  usePreventRemove(
    form.isDirty,
    ({ data }) => void mayDiscard(form).then((may) => may && navigation.dispatch(data.action)),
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
  return (
    <Sheet
      {...sheet}
      submitCount={form.submitCount}
      onClose={() => void mayDiscard(form).then((may) => may && onClose())}
      footer={<SaveBar form={form} submitLabel={submitLabel} />}
    />
  );
}
