import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import type { Search } from '@/hooks/use-search';
import { palette } from '@/theme';
import { IconButton } from './button';
import { Icon } from './icon';

export function SearchBox({ search, label }: { search: Search; label?: string }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center rounded-2xl border border-line bg-page pl-3">
      <Icon name="search" color="hint" />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('search')}
        placeholder={label ?? t('search')}
        placeholderTextColor={palette.hint}
        value={search.text}
        onChangeText={search.setText}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 px-2 text-[16px] text-ink web:outline-none"
      />
      {search.text ? (
        <IconButton icon="close-circle" label={t('clearSearch')} onPress={() => search.setText('')} />
      ) : null}
    </View>
  );
}
