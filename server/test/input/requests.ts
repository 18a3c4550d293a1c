import { requestOf, takesQuery } from '@backoffice/core';
import { withValueAt } from './fields';
import { DEEP_LIST, DEEP_OBJECT, Verbatim } from './values';

const JSON_TYPE = 'application/json';
const BOUNDARY = 'boundary';
const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;
const END = `--${BOUNDARY}--\r\n`;
const part = (name, content, more = '; filename="photo"') => [
  `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n`,
  content,
  '\r\n',
];

/** A route's input as `url`, `type` and `body`, ready to be spoiled. */
export function wireOf(route, { file, ...input }) {
  const { url, body } = requestOf(route, input);
  if (file) return { url, type: MULTIPART_TYPE, body: new Blob([...part('file', file), END]) };
  return body ? { url, type: JSON_TYPE, body: JSON.stringify(body) } : { url };
}

export const isInAddress = (route, field) => field.isInPath || takesQuery(route);

const MARK = 'the-value-under-test';

export function wireWith(route, input, field, value) {
  const wire = wireOf(route, withValueAt(input, field.path, value === undefined ? value : MARK));
  if (!isInAddress(route, field)) {
    const json = value instanceof Verbatim ? value.text : JSON.stringify(value);
    return { ...wire, body: wire.body.replace(`"${MARK}"`, () => json) };
  }
  const text = value instanceof Verbatim ? value.text : String(value);
  // An address cannot carry half of a surrogate pair, so NUL goes in its place.
  return { ...wire, url: wire.url.replace(MARK, () => encodeURIComponent(text.replace(/\p{Surrogate}/gu, '\0'))) };
}

const header = (name, value) => (wire) => ({ ...wire, headers: { [name]: value } });
const body = (content, type) => (wire) => ({ ...wire, body: content, type: type ?? wire.type });
const inQuery = (text) => (wire) => ({ ...wire, url: `${wire.url}${wire.url.includes('?') ? '&' : '?'}${text}` });

const brokenJson = {
  'cut short': (wire) => body(wire.body.slice(0, -1))(wire),
  'with more after it': (wire) => body(`${wire.body}{}`)(wire),
  'in UTF-16': (wire) => body(Buffer.from(wire.body, 'utf16le'))(wire),
  'that is no UTF-8': body(Buffer.from('{"name":"Caf\xe9"}', 'latin1')),
  'as a list': (wire) => body(`[${wire.body}]`)(wire),
  'as a string': (wire) => body(JSON.stringify(wire.body))(wire),
  'as a number': body('0'),
  'as a deep list': body(DEEP_LIST),
  'as a deep object': body(DEEP_OBJECT),
  'with __proto__': body('{"__proto__":{"role":"owner"}}'),
  'with NUL in a key': body('{"\\u0000":1}'),
  'as plain text': (wire) => ({ ...wire, type: 'text/plain' }),
  'as a form': body('name=Sam', 'application/x-www-form-urlencoded'),
  'of no media type': (wire) => ({ ...wire, type: ';;' }),
  'beside a query': inQuery('amountMinor=1'),
  'as multipart': body(new Blob([...part('everywhere', 'true', ''), END]), MULTIPART_TYPE),
};

const brokenUploads = {
  'without a boundary': (wire) => ({ ...wire, type: 'multipart/form-data' }),
  'with another boundary': (wire) => ({ ...wire, type: `${MULTIPART_TYPE}2` }),
  'without its end': (wire) => body(wire.body.slice(0, -END.length - 2))(wire),
  'cut in its headers': (wire) => body(wire.body.slice(0, 30))(wire),
  'that is empty': body(''),
  'without a part': body(END),
  'with an empty file': body(new Blob([...part('file', ''), END])),
  'with text for a file': body(new Blob([...part('file', 'text', ''), END])),
  'under another name': body(new Blob([...part('__proto__', 'text'), END])),
  'with a broken JSON part': body(new Blob([...part('a', '{', `\r\nContent-Type: ${JSON_TYPE}`), END])),
  'of a thousand fields': body(
    new Blob([
      ...Array(1000)
        .fill(part('a', 'b', ''))
        .flat(),
      END,
    ]),
  ),
  'as JSON': body('{}', JSON_TYPE),
  'as a bare image': (wire) => ({ ...wire, type: 'image/png' }),
};

const badKeys = {
  'with an empty key': header('idempotency-key', ''),
  'with a long key': header('idempotency-key', 'k'.repeat(256)),
  'with a key beyond ASCII': header('idempotency-key', 'caf\xe9'),
  'with a tab in its key': header('idempotency-key', 'a\tb'),
};

const badTokens = {
  'with a token of dots': header('authorization', 'Bearer ..'),
  'with a token that is no JSON': header('authorization', 'Bearer e30.\xff.e30'),
};

/** Ways to spoil a whole request, by name. Each must be refused. */
export function spoilersFor(route, { url }) {
  const pairs = url.split('?')[1]?.split('&') ?? [];
  return {
    ...(takesQuery(route) ? route.upload && brokenUploads : brokenJson),
    ...(route.method === 'POST' && badKeys),
    ...(route.access !== 'public' && badTokens),
    ...Object.fromEntries(pairs.map((pair) => [`repeating ${pair.split('=')[0]}`, inQuery(pair)])),
    'with a broken escape in its path': (wire) => ({ ...wire, url: wire.url.replace(/\?|$/, '%E0%A4%A$&') }),
  };
}

/** The same for oddities that a route may take or refuse. */
export const oddities = {
  'with quotes in its key': header('idempotency-key', `'"\\%_{}$1 --`),
  'with the longest key': header('idempotency-key', '~'.repeat(255)),
  'in no language': header('accept-language', '\xff-__proto__;q=x,,*'),
  'in a malformed locale': header('accept-language', 'es-a-b-123456789-u'),
  'from no address': header('x-forwarded-for', 'unknown, [::1:'),
  'with a broken escape in its query': inQuery('q=%ED%A0%80%'),
  'with brackets in its query': inQuery('limit[a][b]=1&__proto__=1'),
};
