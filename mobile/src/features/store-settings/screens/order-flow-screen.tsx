import { COMPLETED, routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { deferred } from '@/components/deferred';
import { Button, confirm, Frame, Icon, IconButton, RowCard, Text } from '@/components/ui';
import { useStatusName } from '@/features/orders/use-status-name';
import { useAction } from '@/hooks/use-save';
import { StepSheet } from '../components/step-sheet';
import { StorePage, type StorePageProps } from '../components/store-page';

const DraggableFlatList = deferred(async () => (await import('@/components/draggable-list')).DraggableList<string>);

function OrderFlow({ title, store }: StorePageProps) {
  const { t } = useTranslation(['storeSettings', 'common']);
  const statusName = useStatusName();
  const { run } = useAction();
  const [isAdding, setIsAdding] = useState(false);
  const [pending, setPending] = useState<string[]>();
  const isBusy = pending !== undefined;
  const steps = pending ?? store.orderFlow.filter((step) => step !== COMPLETED);
  async function change(next: string[]) {
    if (isBusy) return;
    setPending(next);
    await run(
      (send) =>
        send(routes.updateStore, {
          id: store.id,
          orderFlow: [...next, COMPLETED],
          expected: { orderFlow: store.orderFlow },
        }),
      { done: t('common:saved') },
    );
    setPending(undefined);
  }
  const without = (step: string) => steps.filter((other) => other !== step);
  const move = (step: string, to: number) => change([...without(step).slice(0, to), step, ...without(step).slice(to)]);
  async function remove(step: string) {
    const isSure = await confirm({
      icon: 'trash-outline',
      title: t('removeStepTitle', { name: statusName(step) }),
      detail: t('removeStepDetail'),
      confirmLabel: t('common:remove'),
    });
    if (isSure) await change(without(step));
  }
  return (
    <Frame
      title={title}
      subtitle={store.name}
      footer={<Button icon="add" label={t('addStep')} onPress={() => setIsAdding(true)} />}
    >
      <DraggableFlatList
        data={steps}
        keyExtractor={(step) => step}
        onDragEnd={({ data, from, to }) => void (from !== to && change(data))}
        // Well past the 8 to 10 points at which a phone starts to scroll, or the drag would take those swipes too.
        activationDistance={20}
        containerStyle={{ flex: 1 }}
        contentContainerStyle={{ padding: 16 }}
        ListHeaderComponent={
          <Text kind="small" className="pb-3">
            {t('flowHint')}
          </Text>
        }
        ListFooterComponent={
          <RowCard lead={<Icon name="lock-closed-outline" />} title={statusName(COMPLETED)} detail={t('alwaysLast')} />
        }
        renderItem={({ item, drag, isActive }) => {
          const name = statusName(item);
          const index = steps.indexOf(item);
          return (
            <View className="pb-3">
              <View
                className={`flex-row items-center rounded-2xl border bg-card py-2 ${isActive ? 'border-brand' : 'border-line'}`}
              >
                <Pressable
                  aria-hidden
                  tabIndex={-1}
                  testID={`drag-${item}`}
                  onPressIn={drag}
                  disabled={isBusy}
                  className="h-11 w-11 items-center justify-center web:touch-none"
                >
                  <Icon name="reorder-three" size={26} />
                </Pressable>
                <Text kind="strong" className="min-w-0 flex-1">
                  {name}
                </Text>
                <IconButton
                  icon="arrow-up"
                  label={t('moveUp', { name })}
                  disabled={isBusy || index === 0}
                  onPress={() => move(item, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('moveDown', { name })}
                  disabled={isBusy || index === steps.length - 1}
                  onPress={() => move(item, index + 1)}
                />
                <IconButton
                  icon="trash-outline"
                  label={t('removeStep', { name })}
                  disabled={isBusy}
                  onPress={() => remove(item)}
                />
              </View>
            </View>
          );
        }}
      />
      {isAdding && <StepSheet storeId={store.id} steps={steps} onClose={() => setIsAdding(false)} />}
    </Frame>
  );
}

export const OrderFlowScreen = () => <StorePage name="OrderFlow" page={OrderFlow} />;
