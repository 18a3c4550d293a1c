import { readServerAddress, serverAddress, useServerAddress } from '@/config/server-address';

afterEach(() => void (globalThis.__DEV__ = true));

test.each([' Shop.Example.com ', 'https://shop.example.com/', 'HTTPS://shop.example.com/app/#invite=1'])(
  '"%s" is the HTTPS server shop.example.com',
  (typed) => expect(readServerAddress(typed)).toBe('https://shop.example.com'),
);

test.each(['', 'two words', 'ftp://shop.example.com', 'https://user@shop.example.com'])('"%s" is no address', (typed) =>
  expect(readServerAddress(typed)).toBeUndefined(),
);

test('only a development build uses plain HTTP', () => {
  useServerAddress.setState({ typed: 'http://127.0.0.1:3000' });
  expect(serverAddress()).toBe('http://127.0.0.1:3000');
  globalThis.__DEV__ = false;
  expect(serverAddress()).toBeUndefined();
});
