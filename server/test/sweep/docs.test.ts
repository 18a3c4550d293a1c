import { readFile } from 'node:fs/promises';
import { permissions, permissionTable } from '@backoffice/core';
import { expect, test } from 'vitest';

const holders = { builtInRoles: 'Manager, Staff', managers: 'Manager', owners: 'Neither', ownersOnly: 'Owners only' };
const quoted = (right) => `\`${right}\``;

// After a change to the table: npx vitest run sweep/docs --update
test('docs/access.md holds the permission table', async () => {
  const rows = permissions
    .filter((right) => permissionTable[right].heldBy !== 'everyMember')
    .map((right) => {
      const { en, heldBy, brandWide, brings = [] } = permissionTable[right];
      return [quoted(right), en + (brandWide ? ' †' : ''), holders[heldBy], brings.map(quoted).join(', ')];
    });
  const table = [['Right', 'They can', 'Manager or Staff', 'Brings'], ['---', '---', '---', '---'], ...rows].map(
    (row) => `| ${row.join(' | ')} |`,
  );
  const page = '../../../docs/access.md';
  const text = await readFile(new URL(page, import.meta.url), 'utf8');
  const [before, after] = text.split(/(?<=<!-- generated -->).*(?=<!-- end -->)/s);
  await expect([before, '', ...table, '', after].join('\n')).toMatchFileSnapshot(page);
});
