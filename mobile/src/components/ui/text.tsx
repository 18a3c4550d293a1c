import { Text as NativeText, type TextProps } from 'react-native';
import { inks } from '@/theme';

const kinds = {
  display: 'text-3xl font-bold',
  title: 'text-xl font-bold',
  heading: 'text-lg font-bold',
  strong: 'text-base font-bold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  small: 'text-sm',
  caption: 'text-xs',
  tag: 'text-xs font-bold',
};

interface Props extends TextProps {
  kind?: keyof typeof kinds;
  tone?: keyof typeof inks;
  /** Muted and struck through, as what has been voided. */
  struck?: boolean;
}

/** `className` is for layout. Size and colour come from `kind` and `tone`. */
export function Text({ kind = 'body', tone, struck, className = '', ...props }: Props) {
  const ink = inks[tone ?? (struck || kind === 'small' || kind === 'caption' ? 'muted' : 'ink')];
  return <NativeText className={`${kinds[kind]} ${ink} ${struck ? 'line-through' : ''} ${className}`} {...props} />;
}
