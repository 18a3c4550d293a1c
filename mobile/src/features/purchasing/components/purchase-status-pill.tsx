import type { PurchaseOrderStatus } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';
import type { Tone } from '@/theme';

const tones: Record<PurchaseOrderStatus, Tone> = {
  draft: 'grey',
  sent: 'blue',
  received_partial: 'amber',
  received: 'green',
  closed: 'teal',
  cancelled: 'red',
};

export function PurchaseStatusPill({ status }: { status: PurchaseOrderStatus }) {
  const { t } = useTranslation('purchasing');
  return <Pill tone={tones[status]} label={t(`statuses.${status}`)} />;
}
