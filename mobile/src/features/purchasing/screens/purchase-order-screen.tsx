import { costOfPurchase, purchaseAllows, routes, type PurchaseLine } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Fact, Loaded, Screen, Section, Text } from '@/components/ui';
import { useUnits } from '@/features/stock/use-units';
import { useFormat } from '@/hooks/use-format';
import { useMayChange } from '@/hooks/use-may-change';
import { useRead } from '@/hooks/use-read';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { shareText } from '@/utils/share-text';
import { PurchaseStatusPill } from '../components/purchase-status-pill';
import { PurchaseStepButton } from '../components/purchase-step-button';
import { ReceiptsSection } from '../components/receipts-section';
import { useOrderText } from '../use-order-text';

function Line({ line, showsReceived }: { line: PurchaseLine; showsReceived: boolean }) {
  const { t } = useTranslation('purchasing');
  const { money, number } = useFormat();
  const { quantity, costUnit } = useUnits();
  const ordered = quantity(line.qtyOrdered, line.unit);
  return (
    <View className="gap-0.5 border-b border-line pb-4">
      <Fact strong label={line.name} value={money(costOfPurchase([line]))} />
      <Text kind="small">
        {t('lineDetail', { quantity: ordered, cost: money(line.unitCostMinor), unit: costUnit(line) })}
      </Text>
      {showsReceived && (
        <Text kind="label" tone={line.qtyReceived < line.qtyOrdered ? 'amber' : 'green'}>
          {t('receivedOf', { received: number(line.qtyReceived), ordered })}
        </Text>
      )}
    </View>
  );
}

/** The app does not contact the supplier, so whoever sends the order needs these at hand. */
function SupplierContact({ id }: { id: string }) {
  const { t } = useTranslation();
  const { data: supplier } = useRead(routes.getSupplier, { id });
  return (['phone', 'email'] as const).map(
    (way) => supplier?.[way] && <Fact key={way} label={t(way)} value={supplier[way]} />,
  );
}

export function PurchaseOrderScreen() {
  const { t } = useTranslation('purchasing');
  const { t: common } = useTranslation();
  const { open } = useOpen();
  const { money, dateTime } = useFormat();
  const storeName = useStoreName();
  const reading = useRead(routes.getPurchaseOrder, useParams<'PurchaseOrder'>());
  const { data } = reading;
  const mayChange = useMayChange();
  const orderText = useOrderText();
  const mayManage = data !== undefined && mayChange('purchasing.manage', data);
  const footer =
    mayManage &&
    (purchaseAllows(data.status, 'receive') ? (
      <Button icon="download-outline" label={t('receive')} onPress={() => open('PurchaseReceipt', { order: data })} />
    ) : (
      purchaseAllows(data.status, 'send') && <PurchaseStepButton order={data} step="send" />
    ));
  return (
    <Screen
      title={data ? t('numbered', { number: data.number }) : t('order')}
      onRefresh={reading.refetch}
      actions={[
        mayManage &&
          purchaseAllows(data.status, 'edit') && {
            icon: 'create-outline',
            label: t('editOrder'),
            onPress: () => open('PurchaseOrderForm', { order: data }),
          },
      ]}
      footer={footer}
    >
      <Loaded reading={reading}>
        {(order) => (
          <>
            <Section>
              <View className="gap-1.5">
                <Text kind="heading" role="heading" aria-level={2}>
                  {order.supplierName}
                </Text>
                <PurchaseStatusPill status={order.status} />
              </View>
              <SupplierContact id={order.supplierId} />
              <Fact label={common('store')} value={storeName(order.storeId) ?? ''} />
              <Fact label={t('created')} value={dateTime(order.createdAt)} />
              <Button
                kind="outline"
                icon="share-outline"
                label={t('share')}
                onPress={() => shareText(orderText(order))}
              />
            </Section>
            <Section title={t('items')}>
              {order.lines.map((line) => (
                <Line
                  key={line.id}
                  line={line}
                  showsReceived={order.lines.some(({ qtyReceived }) => qtyReceived > 0)}
                />
              ))}
              <Fact strong label={t('total')} value={money(order.totalMinor)} />
            </Section>
            <ReceiptsSection order={order} mayVoid={mayManage} />
            {mayManage && <PurchaseStepButton order={order} step="close" />}
            {mayManage && <PurchaseStepButton order={order} step="cancel" />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
