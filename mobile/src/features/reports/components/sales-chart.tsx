import { toMajor, type Report } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryArea, VictoryAxis, VictoryChart, VictoryScatter } from 'victory-native';
import { Section } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { palette } from '@/theme';
import { useSalesSeries } from '../use-sales-series';

const HEIGHT = 200;
const RIGHT = 8;
const BOTTOM = 26;
const MOST_DOTS = 14;
const LETTER_WIDTH = 7;
const tickLabels = {
  fill: palette.muted,
  fontSize: 12,
  padding: 6,
  fontFamily: Platform.select({ ios: 'System', default: 'sans-serif' }),
};
// Hermes on iOS has no compact notation.
const scales = [
  [1e9, 'billions'],
  [1e6, 'millions'],
  [1e3, 'thousands'],
] as const;

/** Round values that take in zero and every amount, in about four steps of at least one unit. */
function amountTicks(amounts: number[]): number[] {
  const [lowest, highest] = [Math.min(0, ...amounts), Math.max(0, ...amounts)];
  const power = 10 ** Math.max(0, Math.floor(Math.log10((highest - lowest) / 4)));
  const step = power * ([1, 2, 5].find((factor) => factor * power * 4 >= highest - lowest) ?? 10);
  const first = Math.floor(lowest / step);
  return Array.from({ length: Math.ceil(highest / step) - first + 1 }, (_, index) => (first + index) * step);
}

export function SalesChart({ report }: { report: Report }) {
  const { t } = useTranslation('reports');
  const { currency } = useScope();
  const format = useFormat();
  const { title, summary, points } = useSalesSeries(report);
  const [width, setWidth] = useState(0);
  const [touchedName, setTouchedName] = useState<string>();
  if (!summary) return <Section title={title} detail={t('noSales')} />;

  const data = points.map(({ totalMinor }, x) => ({ x, y: toMajor(totalMinor, currency).toNumber() }));
  const amounts = amountTicks(data.map(({ y }) => y));
  const shorten = (value: number) => {
    const scale = scales.find(([size]) => Math.abs(value) >= size);
    return scale ? t(scale[1], { number: format.number(value / scale[0]) }) : format.number(value);
  };
  const left = 10 + LETTER_WIDTH * Math.max(...amounts.map((amount) => shorten(amount).length));
  const pointWidth = (width - left - RIGHT) / points.length;
  // Dates stand far enough from each other, and from the right edge, to be read whole.
  const dateWidth = 12 + LETTER_WIDTH * Math.max(...points.map(({ tick }) => tick.length));
  const dated = data
    .map(({ x }) => x)
    .filter(
      (x) =>
        x % Math.ceil(dateWidth / pointWidth) === 0 &&
        (points.length - x - 0.5) * pointWidth + RIGHT > dateWidth / 2 - 6,
    );
  const touched = points.find(({ name }) => name === touchedName || points.length === 1);

  return (
    <Section title={title} detail={touched ? `${touched.name}: ${format.money(touched.totalMinor)}` : summary}>
      <View style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          // Victory's own container would take the touches that scroll the page.
          <View accessible role="img" aria-label={`${title}. ${summary}`} style={{ pointerEvents: 'none' }}>
            <Svg width={width} height={HEIGHT}>
              <VictoryChart
                standalone={false}
                width={width}
                height={HEIGHT}
                domain={{ x: [-0.5, points.length - 0.5], y: [Math.min(...amounts), Math.max(...amounts)] }}
                padding={{ top: 10, right: RIGHT, bottom: BOTTOM, left }}
              >
                <VictoryAxis
                  dependentAxis
                  crossAxis={false}
                  offsetX={left}
                  tickValues={amounts}
                  tickFormat={shorten}
                  style={{ axis: { stroke: palette.transparent }, grid: { stroke: palette.line }, tickLabels }}
                />
                <VictoryAxis
                  crossAxis={false}
                  orientation="bottom"
                  offsetY={BOTTOM}
                  tickValues={dated}
                  tickFormat={(x: number) => points[x]?.tick ?? ''}
                  style={{ axis: { stroke: palette.line }, tickLabels }}
                />
                {points.length > 1 && (
                  <VictoryArea
                    data={data}
                    style={{ data: { stroke: palette.brand, strokeWidth: 2, fill: palette.accent, fillOpacity: 0.1 } }}
                  />
                )}
                {points.length <= MOST_DOTS && (
                  <VictoryScatter data={data} size={3} style={{ data: { fill: palette.brand } }} />
                )}
                {touched && (
                  <VictoryScatter
                    data={data.filter(({ x }) => points[x] === touched)}
                    size={6}
                    style={{ data: { fill: palette.card, stroke: palette.brand, strokeWidth: 3 } }}
                  />
                )}
              </VictoryChart>
            </Svg>
          </View>
        )}
        <View aria-hidden className="absolute inset-y-0 flex-row" style={{ left, right: RIGHT }}>
          {points.map(({ name }) => (
            <Pressable
              key={name}
              tabIndex={-1}
              testID="chart-point"
              onPress={() => setTouchedName(name)}
              className="flex-1"
            />
          ))}
        </View>
      </View>
    </Section>
  );
}
