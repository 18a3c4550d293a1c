import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAction, type Send } from '@/hooks/use-save';

interface Props {
  label: string;
  question: { title: string; detail: string };
  remove: (send: Send) => Promise<unknown>;
  /** The toast once it is gone. */
  done: string;
  onDeleted: () => void;
  className?: string;
}

/** Deletes a record, after asking. */
export function DeleteButton({ question, remove, done, onDeleted, ...button }: Props) {
  const { t } = useTranslation();
  const { run, isSaving } = useAction();
  const ask = () =>
    run(remove, {
      question: { ...question, icon: 'trash-outline', confirmLabel: t('delete') },
      done,
      onSaved: onDeleted,
    });
  return <Button {...button} kind="danger" icon="trash-outline" busy={isSaving} onPress={ask} />;
}
