import { BlockList, isIP } from 'node:net';
import { z } from 'zod';

const LOOPBACK = ['127.0.0.0/8', '::1'];
const namedRanges = new Map([
  ['loopback', LOOPBACK],
  ['localhost', LOOPBACK],
  ['private', [...LOOPBACK, '10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '100.64.0.0/10', 'fc00::/7']],
]);

const familyOf = (address: string) => (isIP(address) === 6 ? 'ipv6' : 'ipv4');

/** Throws on an entry that is no address or range, and on the range of all addresses. */
function matcherOf(entries: string[]): (address: string | undefined) => boolean {
  const ranges = new BlockList();
  for (const range of entries.flatMap((entry) => namedRanges.get(entry) ?? entry)) {
    const [, address = '', bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
    if (bits) ranges.addSubnet(address, Number(bits), familyOf(address));
    else ranges.addAddress(address, familyOf(address));
  }
  return (address = '') => ranges.check(address, familyOf(address));
}

const isLoopbackAddress = matcherOf(['loopback']);
const isPrivate = matcherOf(['private']);

export const isLoopback = (host: string | undefined): boolean =>
  host?.toLowerCase() === 'localhost' || isLoopbackAddress(host);

/** Whether to believe the forwarding headers from an address. Hop 0 is the one that connected. */
type ProxyTrust = (address: string, hop: number) => boolean;

function trustOf(setting: string): ProxyTrust | undefined {
  if (/^(false|no|off|0)$/.test(setting)) return undefined;
  const hops = /^(true|yes|on)$/.test(setting) ? 1 : Number(/^\d$/.exec(setting)?.[0]);
  // A count alone would let anyone who reaches the port directly claim any address.
  if (hops) return (address, hop) => hop < hops && (hop > 0 || isPrivate(address));
  return matcherOf(setting.split(/[\s,]+/).filter(Boolean));
}

export const proxyTrust = z.string().transform((setting, context) => {
  try {
    return trustOf(setting.toLowerCase());
  } catch {
    context.addIssue('Give true, the number of proxies, or their addresses, such as 10.0.0.5, 10.1.0.0/16');
    return z.NEVER;
  }
});
