import { languageOf, type Refusal } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { describeFailure } from '@/i18n/failures';
import { Refused } from '@/services/api/failures';

export function RefusalNotice({ refusal }: { refusal: Refusal }) {
  const { i18n } = useTranslation();
  const { error } = refusal.bodyIn(languageOf(i18n.language));
  return <Notice tone="red" title={describeFailure(new Refused(400, error), '').detail ?? error.message} />;
}
