import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  /** An `Initial`, an `IconCircle` or a photo. */
  lead?: ReactNode;
  title: string;
  detail?: string;
  /** Someone's own words, shown whole. */
  note?: string | null;
  /** An amount or quantity, beside the title. */
  figure?: string;
  /** `Pill`s, under the detail. */
  pills?: ReactNode;
  /** Strikes the title and figure through. */
  struck?: boolean;
  onPress?: () => unknown;
}

export function RowCard({ lead, title, detail, note, figure, pills, struck, onPress }: Props) {
  const box = 'flex-row items-center gap-3 rounded-2xl border border-line bg-card p-4';
  const content = (
    <>
      {lead}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text kind="strong" struck={struck} className="max-w-full">
            {title}
          </Text>
          {figure ? (
            <Text kind="strong" struck={struck}>
              {figure}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text kind="small" numberOfLines={4}>
            {detail}
          </Text>
        ) : null}
        {note ? (
          <Text kind="small" tone="ink">
            {note}
          </Text>
        ) : null}
        {pills ? <View className="mt-1 flex-row flex-wrap gap-1.5">{pills}</View> : null}
      </View>
    </>
  );
  if (!onPress) return <View className={box}>{content}</View>;
  return (
    <Tappable role="button" onPress={onPress} className={`${box} active:bg-grey-tint`}>
      {content}
      <Icon name="chevron-forward" color="hint" />
    </Tappable>
  );
}
