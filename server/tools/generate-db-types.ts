// Rewrites src/db/tables.ts and schema.sql from the migrations.
import { writeFile } from 'node:fs/promises';
import { generatedFiles } from './schema/generated-files';

for (const { file, content } of await generatedFiles()) await writeFile(file, content);
