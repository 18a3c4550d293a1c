import * as Sentry from '@sentry/react-native';
import { routes } from '@backoffice/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { navigator } from '@/navigation/use-open';
import { call } from '@/services/api/client';
import { startCrashReports } from '@/services/crash-reports';
import { createBusiness, PASSWORD } from '../../../server/test/support/people';
import { complaints, enterAs, fill, launch, see, server, settle, signIn, tap } from '../setup/app';
import { phone } from '../setup/phone';

/** All that the real SDK sends to this stand-in for Sentry: address, headers and body. */
const received = [];
const sentry = createServer(async (request, response) => {
  received.push(`${request.url} ${JSON.stringify(request.headers)}\n${await text(request)}`);
  response.setHeader('connection', 'close').end('{}');
});
const events = () =>
  received
    .flatMap((request) => request.split('\n').slice(1))
    .map((line) => JSON.parse(line))
    .filter((item) => item.platform);
const eventLike = (fields) => waitFor(() => expect(events()).toContainEqual(expect.objectContaining(fields)));
const realFetch = fetch;
let business;

beforeAll(async () => {
  business = await createBusiness(server);
  await new Promise((resolve) => sentry.listen(0, '127.0.0.1', resolve));
});
afterEach(() => {
  globalThis.fetch = realFetch;
  received.length = 0;
});
afterAll(() => sentry.close());

test('without a DSN, Sentry does not start', async () => {
  await startCrashReports(undefined);
  await startCrashReports('');
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(async () => {
    // The phone's own handler, which Sentry calls after its own.
    ErrorUtils.setGlobalHandler(() => undefined);
    // A development build would ask Metro for source lines.
    globalThis.__DEV__ = false;
    await startCrashReports(`http://key@127.0.0.1:${sentry.address().port}/1`);
    globalThis.__DEV__ = true;
  });

  test('a failed call is reported by its route, with the user id and nothing that was typed', async () => {
    const { staff, brandId } = business;
    launch();
    await signIn(staff, 'not the password');
    await eventLike({ message: expect.stringMatching(/^POST \/auth\/signin: 401 \w+$/) });
    expect(events()[0].user).toBeUndefined();

    await signIn(staff);
    await tap(/Corner Café/);
    await tap('Customers', 'tab');
    await fill('Search', 'Núñez');
    await call(routes.listItems, { brandId, q: 'Núñez' }).catch(() => undefined);
    await call(routes.acceptInvite, { id: brandId, code: 'ABCD-EFGH-JKMN' }).catch(() => undefined);
    await eventLike({ message: 'GET /items: 403 forbidden', user: { id: staff.id } });
    await eventLike({ message: expect.stringMatching(/^POST \/invites\/:id\/accept: 404/) });

    const secrets = [staff.email, 'Sofia', 'password', PASSWORD, 'ñez', '%C3', 'ABCD', 'eyJ', brandId, 'breadcrumbs'];
    for (const secret of [...secrets, phone.keychain.get('refreshToken')])
      expect(received.join()).not.toContain(secret);
  });

  test('an outage is reported once, however many calls fail', async () => {
    await enterAs(business.staff);
    await settle();
    globalThis.fetch = (url, init) =>
      url.startsWith(server.origin) ? Promise.reject(new Error()) : realFetch(url, init);
    await call(routes.getBrand, { id: business.brandId }).catch(() => undefined);
    await call(routes.getMe, {}).catch(() => undefined);
    await Sentry.flush();
    expect(events().map(({ message }) => message)).toEqual(['GET /brands/:id: no answer']);
  });

  test('an unhandled error keeps its type and stack, and loses whatever its message or the scope held', async () => {
    await enterAs(business.staff);
    Sentry.addBreadcrumb({ message: 'Tapped Núñez' });
    Sentry.setExtra('form', { name: 'Núñez' });
    const error = new TypeError(
      "Cannot read property 'Núñez' of undefined\nana@example.com https://a.example/?code=ABCD",
    );
    globalThis.__DEV__ = false;
    await ErrorUtils.getGlobalHandler()(error, false);
    globalThis.__DEV__ = true;
    await eventLike({ user: { id: business.staff.id } });
    const [exception] = events()[0].exception.values;
    expect(exception).toMatchObject({ type: 'TypeError', value: 'Cannot read property … of undefined …' });
    expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
    expect(received.join()).not.toMatch(/Núñez|ana@|a\.example|ABCD/);
  });

  test('a screen that fails to draw is reported, and offers a way back', async () => {
    await enterAs(business.staff);
    // Without its parameters, this screen throws.
    act(() => navigator.navigate('StockMovements'));
    await see('Something went wrong');
    expect(complaints.splice(0)).not.toEqual([]);
    await eventLike({
      exception: { values: expect.arrayContaining([expect.objectContaining({ type: 'TypeError' })]) },
    });
    await tap('Back to start');
    await screen.findByRole('tab', { name: 'Home' });
  });
});
