import type { ErrorEvent, Exception } from '@sentry/react-native';

// Any other word of a message could be a name, an address or a code. These are what engines describe a fault with.
const ENGINE_WORDS = new Set(
  `a an and array assign before call cannot constructor convert date defined depth doesn't error exceeded exist expected
  failed find for found function in initialization input invalid is iterable json length maximum not null number object of
  on or parse properties property range read reading set size stack string time to token undefined unexpected update value
  variable`.split(/\s+/),
);

const withoutData = (message: string): string =>
  message
    .split(/\s+/)
    .map((word) => (ENGINE_WORDS.has(word.toLowerCase().replace(/^\(|[:.,]$/g, '')) ? word : '…'))
    .filter((word, index, words) => word !== '…' || words[index - 1] !== '…')
    .join(' ');

const anonymousException = ({ type, value = '', mechanism, stacktrace }: Exception): Exception => ({
  type,
  value: withoutData(value),
  mechanism: mechanism && { ...mechanism, data: undefined },
  stacktrace: {
    frames: stacktrace?.frames
      // A line of a message can pass for a frame, but it has no column.
      ?.filter(({ colno }) => colno !== undefined)
      .map(({ filename, function: name, lineno, colno, in_app }) => ({
        filename: filename?.replace(/[?#].*/, ''),
        function: name,
        lineno,
        colno,
        in_app,
      })),
  },
});

/** Keeps only the fields named here, so that nothing the SDK gathers, now or after an upgrade, leaves by default. */
export function anonymousEvent(event: ErrorEvent, userId: string | undefined): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  const call = event.tags?.call?.toString();
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    user: userId ? { id: userId } : undefined,
    contexts: { os: os && { name: os.name, version: os.version }, device: device && { model: device.model } },
    ...(call
      ? { message: call, fingerprint: [call] }
      : { exception: { values: event.exception?.values?.map(anonymousException) } }),
  };
}
