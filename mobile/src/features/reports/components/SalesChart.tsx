import { toMajor, type Report } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryAxis, VictoryChart, VictoryLine, VictoryScatter } from 'victory-native';
import { Section } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useScope } from '@/hooks/useScope';
import { palette } from '@/theme';

const HEIGHT = 200;
const MOST_DATES = 4;
const MOST_DOTS = 31;
const DIGIT_WIDTH = 7;
const tickLabels = {
  fill: palette.muted,
  fontSize: 11,
  padding: 6,
  fontFamily: Platform.select({ ios: 'System', default: 'sans-serif' }),
};

export function SalesChart({ days }: { days: Report['salesByDay'] }) {
  const { t } = useTranslation('reports');
  const { currency } = useScope();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [best] = [...days].sort((a, b) => b.totalMinor - a.totalMinor);
  if (!best?.totalMinor) return <Section title={t('salesByDay')} detail={t('noSales')} />;

  const summary = t('bestDay', { day: format.date(best.date), amount: format.money(best.totalMinor) });
  const major = (minor: number) => toMajor(minor, currency).toNumber();
  const points = days.map(({ totalMinor }, index) => ({ x: index + 1, y: major(totalMinor) }));
  const step = Math.ceil(days.length / MOST_DATES);
  const dateStyle =
    days.length > 366 ? ({ month: 'short', year: 'numeric' } as const) : ({ month: 'short', day: 'numeric' } as const);
  const dateAt = (x: number) => {
    const day = days[x - 1];
    return day ? format.moment(day.date, dateStyle) : '';
  };
  const top = major(best.totalMinor);

  return (
    <Section title={t('salesByDay')} detail={summary}>
      <View
        accessible
        role="img"
        aria-label={`${t('salesByDay')}. ${summary}`}
        style={{ height: HEIGHT, pointerEvents: 'none' }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          // Victory's own container would take the touches that scroll the page.
          <Svg width={width} height={HEIGHT}>
            <VictoryChart
              standalone={false}
              width={width}
              height={HEIGHT}
              domain={{ x: [0.5, days.length + 0.5], y: [0, top * 1.1] }}
              padding={{ top: 8, right: 16, bottom: 28, left: 20 + DIGIT_WIDTH * format.number(Math.ceil(top)).length }}
            >
              <VictoryAxis
                tickValues={points.map(({ x }) => x).filter((x) => (x - 1) % step === 0)}
                tickFormat={dateAt}
                style={{ axis: { stroke: palette.line }, tickLabels }}
              />
              <VictoryAxis
                dependentAxis
                tickCount={4}
                tickFormat={(value: number) => format.number(value)}
                style={{ axis: { stroke: palette.transparent }, grid: { stroke: palette.line }, tickLabels }}
              />
              {points.length > 1 && (
                <VictoryLine data={points} style={{ data: { stroke: palette.brand, strokeWidth: 2 } }} />
              )}
              {points.length <= MOST_DOTS && (
                <VictoryScatter data={points} size={3} style={{ data: { fill: palette.brand } }} />
              )}
            </VictoryChart>
          </Svg>
        )}
      </View>
    </Section>
  );
}
