import { expect } from '@playwright/test';
import { edits, IS_NEW, listsOnce } from '../write-checks';
import { tab } from '../write-steps';

const aTill = async ({ owner, storeId }) => ({ till: await owner.call('createTill', { storeId, name: 'Front' }) });

const keyAction = (label, route, isStopped) => ({
  file: 'tills/screens/tills-screen',
  route,
  arrange: aTill,
  steps: [tab('Settings'), 'Tills', /^Front/, label],
  button: label,
  colleague: { does: edits('rekeyTill', 'till', {}) },
  async check({ owner, storeId, till }) {
    expect((await owner.attempt('getOwnTill', {}, { authorization: `Bearer ${till.key}` })).status).toBe(401);
    expect((await owner.call('listTills', { storeId })).items.map(({ revokedAt }) => !!revokedAt)).toEqual([isStopped]);
  },
});

export const writes = {
  'Add a till': {
    file: 'tills/components/new-till-sheet',
    route: 'createTill',
    steps: [tab('Settings'), 'Tills', 'Add till', { Name: 'Mine' }],
    button: 'Save',
    colleague: IS_NEW,
    check: listsOnce('listTills', 'Mine'),
  },
  'Give a till a new key': keyAction('New key', 'rekeyTill', false),
  'Revoke a till': keyAction('Revoke', 'revokeTill', true),
};
