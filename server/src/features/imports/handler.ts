import { Refusal, type ImportOptions, type ImportResult, type routes } from '@backoffice/core';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { MemberContext, MemberRequest } from '../../http/context';
import { asMember } from '../../http/guard';
import { guardOf, handle, type Handler } from '../../http/handlers';
import { lookingUpLists } from './batches';
import type { Plan } from './plan';
import type { Entry, ReadFile } from './reading/sheet';
import { countsOf, digestOf, previewOf } from './result';

type ImportRoute = (typeof routes)['importProducts' | 'importStock' | 'importCustomers'];

export interface Importer<Reader, Understood> {
  /** What reading the file needs to know. */
  readerOf: (context: MemberContext, options: ImportOptions) => Promise<Reader>;
  /** Runs outside any transaction. */
  read: (bytes: Buffer, reader: Reader) => Promise<ReadFile<Understood>>;
  /** Compares the rows with the records. Unless it is a dry run, it locks those that it reads. */
  plan: (context: MemberContext, entries: Understood[], options: ImportOptions) => Promise<Plan>;
}

// A file takes many times its size in memory while it is read.
const oneAtATime = pLimit(1);

/** Two imports of one file would each find its rows new. */
const takeTurns = ({ db, brand }: MemberContext) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${`${brand.id} imports`}, 0))`.execute(db);

export function handleImport<Reader, Field extends string, Understood extends Entry<Field>>(
  route: ImportRoute,
  importer: Importer<Reader, Understood & Entry<Field>>,
): Handler {
  async function prepare(request: MemberRequest, options: ImportOptions) {
    const guard = { ...guardOf(route, options), lock: 'none' } as const;
    const reader = await asMember(request, guard, (context) => importer.readerOf(context, options));
    return oneAtATime(() => importer.read(request.file ?? Buffer.of(), reader));
  }

  async function run(
    context: MemberContext,
    options: ImportOptions,
    file: ReadFile<Understood>,
  ): Promise<ImportResult> {
    if (!options.dryRun) await takeTurns(context);
    const entries = file.entries.map((entry) => ({ ...entry, remarks: entry.remarks.copy() }));
    const { steps, save } = await lookingUpLists(context.db, () => importer.plan(context, entries, options));
    const counts = countsOf(file, steps);
    if (options.dryRun) return { ...counts, saved: false, preview: previewOf(file, steps) };

    if (options.expectedDigest && options.expectedDigest !== digestOf(steps)) throw new Refusal('import_changed');
    if (file.remarks.problems.length > 0 || (counts.problemCount > 0 && !options.skipProblems)) {
      const lacksRight = steps.some(({ remarks }) => remarks.problems.some(({ code }) => code === 'forbidden'));
      if (lacksRight) throw new Refusal('forbidden');
      return { ...counts, saved: false, created: 0, updated: 0 };
    }
    await save();
    return { ...counts, saved: true };
  }

  const { answer } = handle(route, { prepare, run });
  return {
    route,
    // A dry run saves nothing, and under a key its preview of customers would be stored.
    answer: (request, input) =>
      answer((input as ImportOptions).dryRun ? { ...request, keyedWrite: undefined } : request, input),
  };
}
