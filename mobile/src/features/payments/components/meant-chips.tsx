import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form';
import { Chips } from '@/components/ui';

interface Props {
  /** Names the choice of recording something else in the slip's place. */
  correction: string;
  isCorrected: boolean;
  onChange: (isCorrected: boolean) => void;
}

export function MeantChips({ correction, isCorrected, onChange }: Props) {
  const { t } = useTranslation('payments');
  const options = [
    { value: true, label: correction },
    { value: false, label: t('noMoneyMoved') },
  ];
  return (
    <Field label={t('meant')}>
      <Chips label={t('meant')} options={options} value={isCorrected} onChange={onChange} />
    </Field>
  );
}
