import type { Voided } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useByline } from '@/hooks/use-byline';

/** When something was voided, by whom and why. */
export function useVoidNote(): (voided: Voided) => string | null {
  const { t } = useTranslation('payments');
  const byline = useByline();
  return (voided) => voided && `${t('voided')} ${byline(voided)}: ${voided.reason}`;
}
