import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, Section } from '@/components/ui';
import { importScreens, useImportKinds } from '@/features/imports/kinds';
import { useOpen } from '@/navigation/use-open';
import { useExportable } from '../use-export';
import { ExportSheet, type ExportChoice } from './export-sheet';

function ExportRow(choice: ExportChoice) {
  const { t } = useTranslation('exports');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="download-outline"
        tone="green"
        label={t('title')}
        detail={t('detail')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** For Reports. It draws nothing for someone who may export nothing. */
export function ExportLink(choice: ExportChoice) {
  return (
    useExportable().length > 0 && (
      <Section>
        <ExportRow {...choice} />
      </Section>
    )
  );
}

/** For Settings: whichever of importing and exporting the person may do. */
export function FileLinks() {
  const { t } = useTranslation(['exports', 'imports']);
  const { open } = useOpen();
  const kinds = useImportKinds();
  const [firstKind] = kinds;
  const mayExport = useExportable().length > 0;
  if (!firstKind && !mayExport) return null;
  return (
    <Section title={t('files')}>
      {firstKind && (
        <LinkRow
          icon="cloud-upload-outline"
          tone="blue"
          label={t('imports:title')}
          detail={kinds.map((kind) => t(`imports:kinds.${kind}`)).join(' · ')}
          onPress={() => open(importScreens[firstKind].importer)}
        />
      )}
      {mayExport && <ExportRow />}
    </Section>
  );
}
