/* eslint-disable no-restricted-syntax -- `title` and `label` hold classes here, not words */
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorToken } from '@/constants/palette';

const VARIANTS = {
  screenTitle: 'font-bold text-2xl',
  title: 'font-semibold text-lg',
  heading: 'font-bold text-base',
  strong: 'font-semibold text-base',
  body: 'font-regular text-base',
  label: 'font-semibold text-sm',
  small: 'font-regular text-sm',
  caption: 'font-semibold text-xs tracking-wide',
  tinyLabel: 'font-semibold text-xs',
  tiny: 'font-regular text-xs',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  blue: 'text-blue',
  violet: 'text-violet',
  amber: 'text-amber',
  'on-primary': 'text-on-primary',
} satisfies Partial<Record<ColorToken, string>>;

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', className = '', ...props }: Props): ReactNode {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
