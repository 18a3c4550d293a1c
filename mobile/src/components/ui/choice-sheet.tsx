import { fold } from '@backoffice/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { ListReading } from '@/hooks/use-read';
import { useSearch, type Search } from '@/hooks/use-search';
import type { Option } from './chips';
import { Icon } from './icon';
import { Loaded, Placeholder } from './placeholder';
import { SearchBox } from './search-box';
import { Sheet } from './sheet';
import { Tappable } from './tappable';
import { Text } from './text';

const MOST_WITHOUT_SEARCH = 8;

export function ChoiceRow({
  label,
  detail,
  selected,
  many,
  onPress,
}: {
  label: string;
  detail?: string;
  selected: boolean;
  many?: boolean;
  onPress: () => void;
}) {
  const marks = many ? (['square-outline', 'checkbox'] as const) : (['ellipse-outline', 'checkmark-circle'] as const);
  return (
    <Tappable
      role={many ? 'checkbox' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text kind={selected ? 'strong' : 'body'}>{label}</Text>
        {detail ? (
          <Text kind="small" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name={marks[selected ? 1 : 0]} size={24} color={selected ? 'brand' : 'hint'} />
    </Tappable>
  );
}

interface RowsProps<Value> {
  options: Option<Value>[];
  isSelected: (value: Value) => boolean;
  onPick: (value: Value) => void;
  many?: boolean;
  search?: Search;
  onEndReached?: () => void;
}

function Rows<Value>({ options, isSelected, onPick, many, search, onEndReached }: RowsProps<Value>) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={options}
      extraData={isSelected}
      keyExtractor={(_, index) => String(index)}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      onEndReached={onEndReached}
      contentContainerClassName="px-5 py-2"
      renderItem={({ item }) => (
        <ChoiceRow {...item} many={many} selected={isSelected(item.value)} onPress={() => onPick(item.value)} />
      )}
      ListEmptyComponent={<Placeholder icon="search" title={t(search?.text ? 'noMatches' : 'nothingToChoose')} />}
    />
  );
}

/** A fixed height, so that the sheet does not jump as the results change. */
const Searchable = ({ search, children }: { search: Search; children: ReactNode }) => (
  <View className="h-[520px] shrink">
    <View className="px-5 pt-3">
      <SearchBox search={search} />
    </View>
    {children}
  </View>
);

interface ChoiceSheetProps<Value> extends Pick<RowsProps<Value>, 'options' | 'isSelected' | 'onPick' | 'many'> {
  title: string;
  onClose: () => void;
  /** Gets the options that the search leaves. */
  footer?: (shown: Option<Value>[]) => ReactNode;
}

/** Chooses among options that are all at hand. Many options get a search box. */
export function ChoiceSheet<Value>({ title, onClose, footer, options, ...rows }: ChoiceSheetProps<Value>) {
  const search = useSearch();
  const words = fold(search.text).split(' ');
  const shown = search.text
    ? options.filter(({ label, detail = '' }) => words.every((word) => fold(`${label} ${detail}`).includes(word)))
    : options;
  const list = <Rows {...rows} options={shown} search={search} />;
  return (
    <Sheet title={title} onClose={onClose} footer={footer?.(shown)} holdsList>
      {options.length > MOST_WITHOUT_SEARCH ? <Searchable search={search}>{list}</Searchable> : list}
    </Sheet>
  );
}

interface LookupSheetProps<Item> {
  title: string;
  onClose: () => void;
  /** Pass its `q` to the `useList` that gives `list`. */
  search: Search;
  list: ListReading<Item>;
  describe: (item: Item) => { label: string; detail?: string };
  selectedId?: string | null;
  onPick: (item: Item) => void;
  footer?: ReactNode;
}

/** Chooses one record from a list that the server searches and pages. */
export function LookupSheet<Item extends { id: string }>({
  search,
  list,
  describe,
  selectedId,
  onPick,
  ...sheet
}: LookupSheetProps<Item>) {
  return (
    <Sheet {...sheet} holdsList>
      <Searchable search={search}>
        <Loaded reading={list}>
          {(items) => (
            <Rows
              options={items.map((item) => ({ value: item, ...describe(item) }))}
              isSelected={({ id }) => id === selectedId}
              onPick={onPick}
              search={search}
              onEndReached={list.loadMore}
            />
          )}
        </Loaded>
      </Searchable>
    </Sheet>
  );
}
