import { routes, type ReorderLine } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Text } from '@/components/ui';
import { useAll } from '@/hooks/use-read';

interface Props {
  storeId: string;
  isListed: (stockItemId: string) => boolean;
  onAdd: (lines: ReorderLine[]) => void;
}

export function LowItemsButton({ storeId, isListed, onAdd }: Props) {
  const { t } = useTranslation('purchasing');
  const reading = useAll(routes.listReorderLines, { storeId });
  const { data, isFetching, isError } = reading;
  if (isError) return <Loaded reading={reading}>{() => null}</Loaded>;
  if (data?.length === 0 && !isFetching)
    return (
      <Text kind="small" className="text-center">
        {t('nothingLow')}
      </Text>
    );
  const missing = data?.filter(({ stockItemId }) => !isListed(stockItemId)) ?? [];
  if (missing.length === 0 && !isFetching) return null;
  // Busy until it is read afresh, since what was low may have been ordered since.
  return (
    <Button
      kind="outline"
      icon="warning-outline"
      label={t('addLowItems')}
      busy={isFetching}
      onPress={() => onAdd(missing)}
    />
  );
}
