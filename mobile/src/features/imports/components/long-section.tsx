import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

interface Props {
  title: string;
  lines: { label: string; text: string }[];
  /** How many there are, where the server lists only the first. */
  count?: number;
}

/** A list that starts short. It draws nothing when empty. */
export function LongSection({ title, lines, count }: Props) {
  const { t } = useTranslation('imports');
  const { number } = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (lines.length === 0) return null;
  const unlisted = (count ?? 0) - lines.length;
  return (
    <Section title={count ? `${title} (${number(count)})` : title}>
      {lines.slice(0, shown).map(({ label, text }, index) => (
        <View key={index}>
          <Text kind="label">{label}</Text>
          <Text kind="small">{text}</Text>
        </View>
      ))}
      {shown < lines.length ? (
        <Button kind="link" label={t('showMore')} onPress={() => setShown(shown + MORE_SHOWN)} />
      ) : (
        unlisted > 0 && <Text kind="small">{t('andMore', { number: number(unlisted) })}</Text>
      )}
    </Section>
  );
}
