import { routes } from '@backoffice/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form';
import { Button, Dialog, Notice, type IconName } from '@/components/ui';
import type { Send } from '@/hooks/use-save';
import { useSaveForm } from '@/hooks/use-save-form';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  confirmLabel: string;
  asksPassword?: boolean;
  act: (send: Send, password: string | undefined) => Promise<unknown>;
  onClose: () => void;
  /** A way out of a refusal. */
  remedy?: (error: unknown) => ReactNode;
}

/** Confirms a change of access with its consequences, and stays open with the reason if it is refused. */
export function ConfirmationDialog({ confirmLabel, asksPassword, act, remedy, ...dialog }: Props) {
  const { t } = useTranslation(['members', 'common']);
  const form = useSaveForm({
    schema: routes.removeMembership.input,
    values: {},
    save: ({ password }, send) => act(send, password),
    onSaved: dialog.onClose,
  });
  const { failure } = form;
  return (
    <Dialog
      {...dialog}
      // On a small phone the reason and its remedy need the room.
      detail={failure && remedy ? undefined : dialog.detail}
      buttons={
        <>
          <Button kind="outline" label={t('common:cancel')} onPress={dialog.onClose} className="flex-1" />
          <Button label={confirmLabel} onPress={form.submit} busy={form.isSaving} className="flex-1" />
        </>
      }
    >
      {asksPassword && (
        <FormText form={form} name="password" kind="password" label={t('password')} onSubmitEditing={form.submit} />
      )}
      {failure && !form.formState.errors.password && (
        <Notice tone="red" title={failure.title} detail={failure.detail} />
      )}
      {failure && remedy?.(failure.error)}
    </Dialog>
  );
}
