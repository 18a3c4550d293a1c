import palette from './palette.json';

export { palette };

export type Tone = 'red' | 'green' | 'amber' | 'blue' | 'violet' | 'teal' | 'grey';

/** Spelt out, since Tailwind finds class names by reading the source. */
export const tints: Record<Tone, string> = {
  red: 'bg-red-tint',
  green: 'bg-green-tint',
  amber: 'bg-amber-tint',
  blue: 'bg-blue-tint',
  violet: 'bg-violet-tint',
  teal: 'bg-teal-tint',
  grey: 'bg-grey-tint',
};

export const inks: Record<Tone | 'ink' | 'muted' | 'white', string> = {
  red: 'text-red',
  green: 'text-green',
  amber: 'text-amber',
  blue: 'text-blue',
  violet: 'text-violet',
  teal: 'text-teal',
  grey: 'text-grey',
  ink: 'text-ink',
  muted: 'text-muted',
  white: 'text-white',
};
