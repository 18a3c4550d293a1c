import { useTranslation } from 'react-i18next';
import { ChoiceBox, PickerBox, SwitchRow } from '@/components/form';
import { Chips, Section, Text, type Option } from '@/components/ui';
import { useImportKinds } from '../kinds';
import type { ImportState } from '../use-import';

interface Props {
  state: ImportState;
  stores: Option<string>[];
  onPick: () => void;
}

export function FileSection({ state: { choices, choose, check }, stores, onPick }: Props) {
  const { t } = useTranslation(['imports', 'common']);
  const kinds = useImportKinds();
  const { kind, file, storeId, pricesIncludeTax = false } = choices;
  const fileStores = check.data?.fileStores ?? [];
  return (
    <Section>
      {kinds.length > 1 && (
        <Chips
          label={t('kind')}
          options={kinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind}
          onChange={(value) => choose({ kind: value })}
        />
      )}
      {file ? (
        <PickerBox label={t('file')} shown={file.name} icon="document-text-outline" onPress={onPick} />
      ) : (
        <>
          <Text>{t(`about.${kind}`)}</Text>
          <Text kind="small">{t('reassurance')}</Text>
        </>
      )}
      {kind !== 'customers' && stores.length > 1 && (
        <ChoiceBox
          label={t('stockStore')}
          options={stores}
          value={storeId}
          onChange={(id) => choose({ storeId: id })}
        />
      )}
      {fileStores.length > 1 && (
        <ChoiceBox
          label={t('fileStore')}
          options={fileStores.map((name) => ({ value: name, label: name }))}
          value={check.data?.fileStore ?? undefined}
          onChange={(fileStore) => choose({ fileStore })}
        />
      )}
      {file && kind === 'products' && (
        <SwitchRow
          label={t('pricesIncludeTax')}
          hint={t('pricesIncludeTaxHint')}
          value={pricesIncludeTax}
          onChange={(isOn) => choose({ pricesIncludeTax: isOn })}
        />
      )}
    </Section>
  );
}
