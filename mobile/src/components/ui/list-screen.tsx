import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { Search } from '@/hooks/use-search';
import { useIsOnline } from '@/services/api/connection';
import { IconButton } from './button';
import { ChipRow } from './chips';
import { Notice } from './notice';
import { Loaded, Placeholder, Spinner, type PlaceholderText, type Reading } from './placeholder';
import { Frame, usePullToRefresh, type FrameProps } from './screen';
import { SearchBox } from './search-box';

const NEAR_TOP = 1000;

interface Props<Item> extends FrameProps {
  /** From `useList` or `useAll`. */
  list: Reading<Item[]> & {
    loadMore?: () => void;
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    filterKey?: string;
    onBackAtTop?: () => void;
  };
  row: (item: Item, index: number) => ReactElement;
  /** Needed where rows have no `id`. */
  keyOf?: (item: Item) => string;
  empty: PlaceholderText;
  search?: Search;
  add?: { label: string; onPress: () => unknown } | false;
  /** Chips, in a scrolling row. */
  filters?: ReactNode;
  /** Whether filters are narrowing the list, so that an empty one says "Nothing matches". */
  isFiltered?: boolean;
  /** Scrolls with the list, above its rows. */
  lead?: ReactElement;
}

/** A white strip with search, add and filters, over virtualised cards. `children` are for sheets. */
export function ListScreen<Item>({
  list,
  row,
  keyOf,
  empty,
  search,
  add,
  filters,
  isFiltered,
  lead,
  children,
  actions = [],
  ...frame
}: Props<Item>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(list.refetch);
  const scroller = useRef<FlatList<Item>>(null);
  useScrollToTop(scroller);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [list.filterKey]);
  const addAction = add && { icon: 'add' as const, ...add };
  const noMatches = { icon: 'search' as const, title: t('noMatches'), detail: t('noMatchesDetail') };
  return (
    <Frame {...frame} actions={[...actions, !search && addAction]}>
      {search || filters ? (
        <View className="gap-1 border-b border-line bg-card px-4 py-2">
          {search && (
            <View className="flex-row items-center gap-3 py-1">
              <View className="flex-1">
                <SearchBox search={search} />
              </View>
              {addAction && <IconButton kind="add" {...addAction} />}
            </View>
          )}
          {filters ? <ChipRow>{filters}</ChipRow> : null}
        </View>
      ) : null}
      <FlatList
        ref={scroller}
        data={list.data}
        keyExtractor={keyOf}
        // Not a gap: the list loses its place when the view starts between two rows, and mounts them all.
        renderItem={({ item, index }) => <View className="pb-3">{row(item, index)}</View>}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y < NEAR_TOP && list.onBackAtTop?.()}
        windowSize={7}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerClassName="px-4 pb-1 pt-4"
        ListHeaderComponent={lead && <View className="pb-3">{lead}</View>}
        ListEmptyComponent={
          <View>
            <Loaded reading={list}>{() => <Placeholder {...(search?.q || isFiltered ? noMatches : empty)} />}</Loaded>
          </View>
        }
        ListFooterComponent={
          list.hasNextPage && !isOnline ? (
            <Notice title={t('moreOnline')} />
          ) : list.isFetchingNextPage ? (
            <Spinner />
          ) : null
        }
      />
      {children}
    </Frame>
  );
}
