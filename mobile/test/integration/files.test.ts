import { act, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { navigator } from '@/navigation/use-open';
import { signOut } from '@/services/auth/sign-in';
import { createBusiness } from '../../../server/test/support/people';
import { enterAs, see, server, tap } from '../setup/app';
import { nativeError, phone } from '../setup/phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a picked file is imported and shared again, and neither copy outlasts its use', async () => {
  const { owner } = await createBusiness(server);
  const uri = `${phone.cacheFolder}/picked.csv`;
  writeFileSync(uri, 'Name,Email\nJosé,jose@example.com');
  getDocumentAsync
    .mockRejectedValueOnce(nativeError('ERR_PICKING_IN_PROGRESS'))
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'Regulars.csv' }] });
  await enterAs(owner, 'Airport');
  act(() => navigator.navigate('ImportCustomers'));
  await tap('Choose a file');
  await see('Couldn’t open your files');
  await tap('Choose a file');
  await tap('Choose a file');
  await tap('Import 1 row');
  await see('Imported');
  await tap('Back');
  await waitFor(() => expect(existsSync(uri)).toBe(false));

  await tap('Settings', 'tab');
  await tap(/^Export a spreadsheet/);
  await tap('Customers', 'radio');
  shareAsync.mockRejectedValueOnce(nativeError('ERR_SHARING_IN_PROGRESS'));
  await tap('Export CSV');
  await see(/Couldn’t export/);
  await tap('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  const [shared, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/csv');
  expect(readFileSync(shared, 'utf8')).toMatch(/^\ufeffName,.*\r\nJosé,jose@example.com,/);
  await act(() => signOut());
  expect(existsSync(shared)).toBe(false);
});
