import { routes, type StockTotal } from '@backoffice/core';
import { FlatList, View } from 'react-native';
import { Loaded, Sheet } from '@/components/ui';
import { useAll } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { LevelCard } from './level-card';

interface Props {
  total: StockTotal;
  archived?: true;
  onClose: () => void;
}

/** Each store's level of an item. */
export function ItemStoresSheet({ total, archived, onClose }: Props) {
  const { open } = useOpen();
  const storeName = useStoreName();
  const levels = useAll(
    routes.listStockItems,
    { brandId: useScope().brandId, itemId: total.id, archived },
    { live: true },
  );
  function openLevel(id: string) {
    onClose();
    open('StockMovements', { id });
  }
  return (
    <Sheet title={total.name} onClose={onClose} holdsList>
      <Loaded reading={levels}>
        {(found) => (
          <FlatList
            data={found
              .map((level) => ({ ...level, store: storeName(level.storeId) ?? '' }))
              .sort((a, b) => a.store.localeCompare(b.store))}
            contentContainerClassName="px-4 pb-1 pt-4"
            renderItem={({ item }) => (
              <View className="pb-3">
                <LevelCard
                  item={item}
                  title={item.store}
                  icon="storefront-outline"
                  onPress={() => openLevel(item.id)}
                />
              </View>
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
