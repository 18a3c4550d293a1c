import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Text, toast } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { useStores } from '@/hooks/use-stores';
import { describeFailure } from '@/i18n/failures';
import { useOpen } from '@/navigation/use-open';
import { isRefused } from '@/services/api/failures';
import { FileSection } from '../components/file-section';
import { ImportProgress } from '../components/import-progress';
import { ImportReport } from '../components/import-report';
import { importScreens, useImportKinds } from '../kinds';
import { pickFile } from '../pick-file';
import { useImport, type ImportState } from '../use-import';

function MainAction({ state, onPick }: { state: ImportState; onPick: () => void }) {
  const { t } = useTranslation('imports');
  const { number } = useFormat();
  const { created = 0, updated = 0, skipped = 0 } = state.check.data ?? {};
  const count = created + updated;
  if (count === 0)
    return (
      <Button icon="document-outline" label={t(state.choices.file ? 'anotherFile' : 'chooseFile')} onPress={onPick} />
    );
  return (
    <>
      {skipped > 0 && (
        <Text kind="label" tone="red" className="text-center">
          {t('skipping', { count: skipped, number: number(skipped) })}
        </Text>
      )}
      <Button label={t('importRows', { count, number: number(count) })} busy={state.isSaving} onPress={state.start} />
    </>
  );
}

function Check({ state: { check, choose } }: { state: ImportState }) {
  const { t } = useTranslation(['imports', 'common']);
  if (check.isPending) return <ImportProgress stage="checking" />;
  if (check.error)
    return (
      <Notice tone="red" {...describeFailure(check.error, t('checkFailed'))}>
        {!isRefused(check.error, 400, 413) && (
          <Button kind="link" label={t('common:tryAgain')} onPress={() => choose({})} className="-ml-3 self-start" />
        )}
      </Notice>
    );
  if (!check.data) return null;
  const { created, updated, problemCount } = check.data;
  return (
    <>
      {created + updated + problemCount === 0 && <Notice tone="green" title={t('nothingToChange')} />}
      <ImportReport result={check.data} />
    </>
  );
}

export function ImportScreen() {
  const { t } = useTranslation(['imports', 'common']);
  const { backTo } = useOpen();
  const { name } = useRoute();
  const { storeId } = useScope();
  const { data: stores = [] } = useStores();
  const offered = storeId ? [] : stores;
  const firstKind = useImportKinds().find((kind) => importScreens[kind].importer === name) ?? 'products';
  const state = useImport(firstKind, storeId ?? offered[0]?.id);
  const { kind } = state.choices;

  const pick = () =>
    pickFile().then(
      (file) => file && state.choose({ file, fileStore: undefined }),
      () => toast({ tone: 'red', title: t('pickFailed') }),
    );

  if (state.result) {
    const see = <Button label={t(`see.${kind}`)} onPress={() => backTo(importScreens[kind].list)} />;
    return (
      <Screen key="done" title={t('title')} footer={see}>
        <Notice tone="green" title={t('imported')} detail={state.choices.file?.name} />
        <ImportReport result={{ ...state.result, preview: undefined }} />
        <Button kind="outline" label={t('importAnother')} onPress={() => state.choose({ file: undefined })} />
      </Screen>
    );
  }
  const footer = (
    <>
      {state.isInDoubt && <Notice title={t('common:inDoubt')} detail={t('common:inDoubtDetail')} />}
      {state.error ? <Notice tone="red" {...describeFailure(state.error, t('common:saveFailed'))} /> : null}
      <MainAction state={state} onPick={pick} />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      {state.isSaving ? (
        <ImportProgress stage="importing" />
      ) : (
        <>
          <FileSection
            state={state}
            stores={offered.map((store) => ({ value: store.id, label: store.name }))}
            onPick={pick}
          />
          <Check state={state} />
        </>
      )}
    </Screen>
  );
}
