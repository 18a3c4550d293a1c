import { readFile } from 'node:fs/promises';
import { permissions, permissionTable, reachOf, roles } from '@backoffice/core';
import { expect, test } from 'vitest';

const words = { brand: 'yes', stores: 'own stores', self: 'self', none: 'no' };

const cell = (role, permission) => {
  const narrower = permissionTable[permission].narrower?.[role]?.en;
  return words[reachOf(role, permission)] + (narrower ? ` (${narrower})` : '');
};

// After a change to the table: npx vitest run sweep/docs --update
test('docs/access.md holds the permission table', async () => {
  const rows = permissions.map((permission) => [
    permissionTable[permission].wording.en,
    ...roles.map((role) => cell(role, permission)),
  ]);
  const table = [['Right', 'Owner', 'Manager', 'Staff'], ['---', '---', '---', '---'], ...rows].map(
    (row) => `| ${row.join(' | ')} |`,
  );
  const page = '../../../docs/access.md';
  const text = await readFile(new URL(page, import.meta.url), 'utf8');
  const [before, after] = text.split(/(?<=<!-- generated -->).*(?=<!-- end -->)/s);
  await expect([before, '', ...table, '', after].join('\n')).toMatchFileSnapshot(page);
});
