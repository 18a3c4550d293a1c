import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Section, StepLine, type Step } from '@/components/ui';
import { palette } from '@/theme';

const stages = ['choosing', 'checking', 'importing'] as const;

/** An import is saved all at once, so its progress is the stage that it has reached and the time spent there. */
export function ImportProgress({ stage }: { stage: (typeof stages)[number] }) {
  const { t } = useTranslation(['imports', 'common']);
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const clock = setInterval(() => setSeconds((passed) => passed + 1), 1000);
    return () => clearInterval(clock);
  }, []);
  const steps = stages.map((name, index): Step => {
    const title = t(`stages.${name}`);
    if (name === stage) return { title, detail: t('seconds', { seconds }), icon: 'hourglass-outline', tone: 'amber' };
    return index < stages.indexOf(stage)
      ? { title, detail: t('common:done') }
      : { title, detail: t('waiting'), icon: 'ellipse-outline', tone: 'grey' };
  });
  return (
    <Section
      title={t('working')}
      action={<ActivityIndicator aria-label={t(`stages.${stage}`)} color={palette.brand} />}
    >
      <StepLine steps={steps} />
    </Section>
  );
}
