import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, Section, Text } from '@/components/ui';
import type { ReportRow, ReportTable } from '../use-report-tables';

function BarRow({ label, detail, value, caption, share = 0 }: ReportRow) {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Text className="max-w-full">{label}</Text>
        <Text kind="strong" selectable className="grow text-right">
          {value}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-grey-tint">
          <View className="h-full rounded-full bg-accent" style={{ width: `${share * 100}%` }} />
        </View>
        {detail ? (
          <Text kind="caption" className="min-w-16 text-right">
            {detail}
          </Text>
        ) : null}
      </View>
      {caption ? <Text kind="caption">{caption}</Text> : null}
    </View>
  );
}

export function TableSection({ title, detail, rows, note }: ReportTable) {
  const { t } = useTranslation('reports');
  return (
    <Section title={title} detail={rows.length > 0 ? detail : t('noSales')}>
      {rows.map((row, index) =>
        row.share === undefined ? <Fact key={index} {...row} /> : <BarRow key={index} {...row} />,
      )}
      {note ? <Text kind="small">{note}</Text> : null}
    </Section>
  );
}
