import { importLimits, Refusal, routes, type ImportResult } from '@backoffice/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSave, type Send } from '@/hooks/use-save';
import { useScope } from '@/hooks/use-scope';
import { call } from '@/services/api/client';
import { Refused } from '@/services/api/failures';
import type { ImportKind } from './kinds';
import type { PickedFile } from './pick-file';

interface Choices {
  kind: ImportKind;
  storeId?: string;
  file?: PickedFile;
  fileStore?: string;
  pricesIncludeTax?: boolean;
}

type Run = { dryRun: true } | { skipProblems: boolean; expectedDigest?: string };

async function upload(send: Send, brandId: string, { kind, storeId = '', file, ...options }: Choices, run: Run) {
  if (!file) throw new Error('No file was chosen');
  if (file.content.size > importLimits.fileBytes)
    throw new Refused(413, new Refusal('file_too_large').bodyIn('en').error);
  const request = { ...options, ...run, file: file.content };
  if (kind === 'customers') return send(routes.importCustomers, { ...request, brandId });
  return send(kind === 'stock' ? routes.importStock : routes.importProducts, { ...request, storeId });
}

/** Checks the file after each choice, and then imports just what the last check showed. */
export function useImport(firstKind: ImportKind, firstStoreId: string | undefined) {
  const { brandId } = useScope();
  const { save, isSaving } = useSave();
  const [chosen, setChosen] = useState<Choices>({ kind: firstKind });
  const [outcome, setOutcome] = useState<{ result?: ImportResult; error?: unknown; isInDoubt?: boolean }>({});
  const choices = { storeId: firstStoreId, ...chosen };
  const check = useMutation({
    mutationFn: (checked: Choices) => upload(call, brandId, checked, { dryRun: true }),
    networkMode: 'always',
    gcTime: 0,
  });
  useEffect(() => chosen.file?.discard, [chosen.file]);

  function choose(changes: Partial<Choices>) {
    const next = { ...choices, ...changes };
    setChosen({ ...chosen, ...changes });
    setOutcome({});
    if (next.file) check.mutate(next);
    else check.reset();
  }

  function start() {
    const run = { skipProblems: Boolean(check.data?.skipped), expectedDigest: check.data?.preview?.digest };
    setOutcome({});
    return save({
      work: (send) => upload(send, brandId, choices, run),
      onDoubt: () => setOutcome({ isInDoubt: true }),
      onSaved: (result) => setOutcome({ result }),
      onSavedWithoutReply: () => setOutcome({ result: check.data }),
      onFailed(error) {
        setOutcome({ error });
        if (error instanceof Refused && error.reason.code === 'import_changed') check.mutate(choices);
      },
    });
  }

  return { ...outcome, choices, choose, check, start, isSaving };
}

export type ImportState = ReturnType<typeof useImport>;
