import { languageOf, type Refusal } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

export function RefusalNotice({ refusal }: { refusal: Refusal }) {
  const { i18n } = useTranslation();
  return <Notice tone="red" title={refusal.bodyIn(languageOf(i18n.language)).error.message} />;
}
