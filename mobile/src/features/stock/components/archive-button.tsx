import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAction, type Send } from '@/hooks/use-save';

interface Props {
  record: { id: string; name: string; archived: boolean };
  update: (send: Send, change: { id: string; archived: boolean }) => Promise<unknown>;
  onSaved?: () => void;
}

/** Archives a stock item or a supplier after asking, or restores it. */
export function ArchiveButton({ record: { id, name, archived }, update, onSaved }: Props) {
  const { t } = useTranslation('stock');
  const { run, isSaving } = useAction();
  const [icon, label] = archived
    ? (['arrow-undo-outline', t('restore')] as const)
    : (['archive-outline', t('archive')] as const);
  const question = !archived && {
    icon,
    title: t('archiveTitle', { name }),
    detail: t('archiveDetail'),
    confirmLabel: label,
  };
  const done = t(archived ? 'restored' : 'archived');
  const press = () => run((send) => update(send, { id, archived: !archived }), { question, done, onSaved });
  return <Button kind="outline" icon={icon} label={label} busy={isSaving} onPress={press} />;
}
