import { routes } from '@backoffice/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText, SaveNotice, useCloseWhenSpent } from '@/components/form';
import { Button, Dialog, type IconName } from '@/components/ui';
import type { Send } from '@/hooks/use-save';
import { useSaveForm } from '@/hooks/use-save-form';

interface Props<Result> {
  icon: IconName;
  title: string;
  detail: string;
  confirmLabel: string;
  asksPassword?: boolean;
  act: (send: Send, password: string | undefined) => Promise<Result>;
  /** The toast once it is done. */
  done?: string;
  onDone?: (result: Result) => void;
  onClose: () => void;
  /** A way out of a refusal. */
  remedy?: (error: unknown) => ReactNode;
  /** Further consequences. */
  children?: ReactNode;
}

/** Confirms a change of access with its consequences, and stays open with the reason if it is refused. */
export function ConfirmationDialog<Result>({
  confirmLabel,
  asksPassword,
  act,
  done,
  onDone,
  remedy,
  children,
  ...dialog
}: Props<Result>) {
  const { t } = useTranslation(['members', 'common']);
  const form = useSaveForm({
    schema: routes.removeMembership.input,
    values: {},
    save: ({ password }, send) => act(send, password),
    done,
    onSaved(result) {
      dialog.onClose();
      onDone?.(result);
    },
  });
  useCloseWhenSpent(form, dialog.onClose);
  const { failure, isSaving } = form;
  // On a small phone the reason and its remedy need the room.
  const isCrowded = failure && remedy;
  return (
    <Dialog
      {...dialog}
      detail={isCrowded ? undefined : dialog.detail}
      buttons={
        <>
          <Button
            kind="outline"
            label={t(isSaving ? 'common:close' : 'common:cancel')}
            onPress={dialog.onClose}
            className="flex-1"
          />
          <Button label={confirmLabel} onPress={form.submit} busy={isSaving} className="flex-1" />
        </>
      }
    >
      {!isCrowded && children}
      {asksPassword && (
        <FormText form={form} name="password" kind="password" label={t('password')} onSubmitEditing={form.submit} />
      )}
      {!form.formState.errors.password && <SaveNotice form={form} />}
      {failure && remedy?.(failure.error)}
    </Dialog>
  );
}
