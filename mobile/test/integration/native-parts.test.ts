import androidDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import androidTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { Linking, Modal, Platform, Share } from 'react-native';
import { navigator } from '@/navigation/use-open';
import { signOut } from '@/services/auth/sign-in';
import { createBusiness, signUp } from '../../../server/test/support/people';
import { createProduct, createStock, sell } from '../../../server/test/support/sales';
import { enterAs, fill, see, seeHeading, server, settle, tap } from '../setup/app';
import { nativeError, phone } from '../setup/phone';

let business;
let product;

beforeAll(async () => {
  business = await createBusiness(server);
  product = await createProduct(business, { name: 'Mug', priceMinor: 123_450 });
  await sell(business, product);
});

async function openAsManager(name, params = undefined) {
  await enterAs(business.manager);
  act(() => navigator.navigate(name, params));
  await settle();
}

test('photos are asked for only on adding one, and a refusal is explained with a link to settings', async () => {
  await openAsManager('ProductEdit', { id: product.id });
  await screen.findByRole('button', { name: 'Add photo' });
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await tap('Add photo');
  await see('No access to your photos');
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('an allowed photo is cropped square, shrunk to a JPEG and saved with the product', async () => {
  const saveAsync = jest.fn(async () => ({ uri: `${__dirname}/../../assets/icon.png` }));
  const editor = {
    resize: jest.fn(() => editor),
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(editor);
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.heic', width: 4000, mimeType: 'image/heic' }],
  });

  await openAsManager('ProductEdit', { id: product.id });
  await tap('Add photo');
  await screen.findByRole('button', { name: 'Change photo' });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
  expect(editor.resize).toHaveBeenCalledWith({ width: 640 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  await tap('Save');
  await waitFor(async () =>
    expect((await business.owner.call('getProduct', { id: product.id })).photoUrl).toBeTruthy(),
  );
});

test('a cancelled photo picker changes nothing, and one that fails says so and keeps the form', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync
    .mockRejectedValueOnce(nativeError('ERR_FAILED_TO_READ_IMAGE'))
    .mockResolvedValueOnce({ canceled: true, assets: null });
  await openAsManager('ProductEdit', { id: product.id });
  await fill('Name', 'Tall mug');
  await tap(/^(Add|Change) photo/);
  await see(/photo could not be read/);
  await tap(/^(Add|Change) photo/);
  await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalledTimes(2));
  expect(screen.queryByText(/photo could not be read/)).toBeNull();
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tall mug');
});

const cachedPdfs = () => readdirSync(phone.cacheFolder, { recursive: true }).filter((name) => name.endsWith('.pdf'));

/** Returns the shared file's address. */
async function exportPdf(printFolder = phone.cacheFolder) {
  printToFileAsync.mockImplementation(async ({ html, base64 }) => {
    const uri = `${printFolder}/random.pdf`;
    writeFileSync(uri, html);
    return { uri, base64: base64 ? readFileSync(uri, 'base64') : undefined };
  });
  await see('$1,234.50');
  shareAsync.mockClear();
  await tap('Export PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  return shareAsync.mock.calls[0][0];
}

test('Export PDF prints the totals on screen and hands the file to the share sheet', async () => {
  await openAsManager('Reports');
  const shared = await exportPdf();
  expect(readFileSync(shared, 'utf8')).toContain('$1,234.50');
  expect(basename(shared)).toMatch(/^Report \d{4}-\d\d-\d\d to \d{4}-\d\d-\d\d\.pdf$/);
  expect(shareAsync).toHaveBeenCalledWith(
    shared,
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  );

  printToFileAsync.mockRejectedValue(nativeError('ERR_PDF_SAVING'));
  await tap('Export PDF');
  await screen.findByRole('button', { name: 'Export PDF', busy: false });
  await see(/Couldn.t .*PDF/);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a PDF printed out of the app’s reach, as in Expo Go, is shared, and a share sheet that fails says so', async () => {
  await openAsManager('Reports');
  expect(readFileSync(await exportPdf(process.env.TEST_FOLDER), 'utf8')).toContain('$1,234.50');

  shareAsync.mockRejectedValueOnce(nativeError('ERR_SHARING_IN_PROGRESS'));
  await exportPdf();
  await see(/Couldn.t .*PDF/);
});

test('a PDF is on the paper of the phone’s region, and only the last is kept, until sign-out', async () => {
  await openAsManager('Reports');
  await exportPdf();
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 612, height: 792 }));

  const region = jest.replaceProperty(phone, 'region', 'ZW');
  await exportPdf();
  region.restore();
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  expect(cachedPdfs()).toHaveLength(1);

  await act(() => signOut());
  expect(cachedPdfs()).toEqual([]);
});

test('the menu preview offers another try when its page fails or the phone ends it', async () => {
  const page = () => screen.findByLabelText('Online menu');
  await openAsManager('MenuPreview');
  fireEvent(await page(), 'httpError', { nativeEvent: { statusCode: 404 } });
  for (const event of ['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone']) {
    fireEvent(await page(), event, { nativeEvent: { statusCode: 502 } });
    await tap('Try again');
  }
  expect((await page()).props.source.uri).toContain(`${server.origin}/menu/`);
});

test('going back asks before a sheet or a form loses what was typed', async () => {
  const leaveLayer = () =>
    Platform.OS === 'android'
      ? fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose')
      : fireEvent(screen.getAllByRole('heading').at(-1), 'accessibilityEscape');
  const { id } = await createStock(business, { name: 'Beans' });
  await openAsManager('StockMovements', { id });
  await tap(/^Count/);
  await fill('Counted quantity', '46');
  leaveLayer();
  await seeHeading('Discard your changes?');
  leaveLayer();
  expect(await screen.findByLabelText('Counted quantity')).toHaveDisplayValue('46');
  leaveLayer();
  await tap('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Counted quantity')).toBeNull());

  await tap('Edit item');
  await fill('Name', 'Decaf');
  // What Android's back button does.
  act(() => navigator.goBack());
  await tap('Keep editing');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Decaf');
});

test.each([
  ['date', androidDatePicker, /Mar 1, 2031/, '2031-03-09T12:00Z', /Mar 9, 2031/],
  ['time', androidTimePicker, /^Start.*\d:\d\d/, '2001-01-15T06:45Z', /^Start.*6:45/],
])('the %s picker works in UTC, and gives what was picked', async (mode, androidPicker, before, picked, after) => {
  const timestamp = Date.parse(picked);
  androidPicker.open.mockResolvedValue({ action: `${mode}SetAction`, timestamp });
  await openAsManager('NewShift', { day: '2031-03-01' });
  await tap(before);
  if (Platform.OS === 'ios') {
    const { props } = screen.UNSAFE_getByType('RNDateTimePicker');
    expect(props.timeZoneName).toBe('UTC');
    act(() => props.onChange({ nativeEvent: { timestamp } }));
    await tap('Done');
  } else expect(androidPicker.open).toHaveBeenCalledWith(expect.objectContaining({ timeZoneName: 'UTC' }));
  await screen.findByRole('button', { name: after });
});

test('an invitation goes to the share sheet with a link and a code that work, and a failure says so', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const [{ manager }, person] = await Promise.all([createBusiness(server), signUp(server)]);
  await enterAs(manager);
  await tap('Team', 'tab');
  await tap('Invite');
  await fill('Email', person.email);
  await tap('Invite');
  await tap('Share');
  const [, id, code] = /#invite=(\S+)&code=(\S+)/.exec(share.mock.calls[0][0].message);
  expect(await person.call('acceptInvite', { id, code })).toMatchObject({ role: 'staff', status: 'active' });

  share.mockResolvedValueOnce({ action: 'dismissedAction' });
  await tap('Share');
  await waitFor(() => expect(share).toHaveBeenCalledTimes(2));
  expect(screen.queryByText(/^Couldn't share/)).toBeNull();

  share.mockRejectedValueOnce(nativeError('E_UNABLE_TO_OPEN_DIALOG'));
  await tap('Share');
  await see(/^Couldn't share/);
});
