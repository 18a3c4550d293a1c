import { adjustmentRights, routes, type StockItem } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Fact, ListScreen, Loaded, Pill, Screen, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useMayChange } from '@/hooks/use-may-change';
import { useList, useRead } from '@/hooks/use-read';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { AdjustmentSheet, type Adjustment } from '../components/adjustment-sheet';
import { ArchiveButton } from '../components/archive-button';
import { LevelPill, needsAttention } from '../components/level-pill';
import { MovementCard, reasonIcons } from '../components/movement-card';
import { useUnits } from '../use-units';

function Level({ item }: { item: StockItem }) {
  const { t } = useTranslation('stock');
  const { money } = useFormat();
  const { quantity, costUnit } = useUnits();
  return (
    <Section title={item.name}>
      <View className="gap-1">
        <Text kind="small">{t('onHand')}</Text>
        <Text kind="display">{quantity(item.onHand, item.unit)}</Text>
        {needsAttention(item) && <LevelPill item={item} />}
        {item.archived && <Pill icon="archive-outline" label={t('archived')} />}
      </View>
      <Fact label={t('reorderLevel')} value={quantity(item.reorderLevel, item.unit)} />
      {item.avgUnitCostMinor !== undefined && (
        <Fact
          label={t('averageCost', { unit: costUnit(item) })}
          value={item.avgUnitCostMinor > 0 ? money(item.avgUnitCostMinor) : t('unknownCost')}
        />
      )}
    </Section>
  );
}

export function StockMovementsScreen() {
  const { t } = useTranslation('stock');
  const { id } = useParams<'StockMovements'>();
  const { open } = useOpen();
  const mayChange = useMayChange();
  const storeName = useStoreName();
  const reading = useRead(routes.getStockItem, { id }, { live: true });
  const movements = useList(routes.listMovements, { id }, { live: true });
  const [adjustment, setAdjustment] = useState<Adjustment>();
  const item = reading.data;
  if (!item)
    return (
      <Screen title={t('movements')}>
        <Loaded reading={reading}>{() => null}</Loaded>
      </Screen>
    );
  const mayEdit = mayChange('stock.edit', item);
  const mayAdjust = (reason: Adjustment) => !item.archived && mayChange(adjustmentRights[reason], item);
  const changes = (['waste', 'correction'] as const).filter(mayAdjust);
  return (
    <ListScreen
      title={t('movements')}
      subtitle={storeName(item.storeId)}
      actions={[
        mayEdit && { icon: 'create-outline', label: t('editItem'), onPress: () => open('StockItemForm', { id }) },
      ]}
      list={{ ...movements, refetch: () => Promise.all([reading.refetch(), movements.refetch()]) }}
      lead={
        <View className="gap-3">
          <Level item={item} />
          {changes.length > 0 && (
            <View className="flex-row flex-wrap gap-3">
              {changes.map((reason) => (
                <Button
                  key={reason}
                  kind="outline"
                  className="grow"
                  icon={reasonIcons[reason]}
                  label={t(`reasons.${reason}`)}
                  onPress={() => setAdjustment(reason)}
                />
              ))}
            </View>
          )}
          <Text kind="heading" role="heading" aria-level={2} className="mt-2">
            {t('history')}
          </Text>
        </View>
      }
      row={(movement) => <MovementCard movement={movement} unit={item.unit} />}
      empty={{ icon: 'swap-vertical', title: t('noMovements'), detail: t('noMovementsDetail') }}
      footer={
        item.archived
          ? mayEdit && <ArchiveButton record={item} update={(send, change) => send(routes.updateStockItem, change)} />
          : mayAdjust('count') && (
              <Button icon={reasonIcons.count} label={t('adjust.count.title')} onPress={() => setAdjustment('count')} />
            )
      }
    >
      {adjustment && <AdjustmentSheet item={item} reason={adjustment} onClose={() => setAdjustment(undefined)} />}
    </ListScreen>
  );
}
