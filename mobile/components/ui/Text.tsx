/** All text in the app: a type style from `variant` and a colour from `tone`. */
import { cva } from 'class-variance-authority';
import type { VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';

const getTextClasses = cva('', {
  variants: {
    variant: {
      hero: 'font-regular text-4xl',
      display: 'font-bold text-3xl',
      amount: 'font-bold text-2xl',
      title: 'font-bold text-xl',
      heading: 'font-semibold text-lg',
      strong: 'font-semibold text-base',
      body: 'font-regular text-base',
      label: 'font-semibold text-sm',
      caption: 'font-regular text-sm',
      tag: 'font-semibold text-xs',
    },
    tone: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      accent: 'text-accent',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
      info: 'text-info',
      'on-amber': 'text-on-amber',
      'on-plate': 'text-on-plate',
    },
  },
  defaultVariants: { variant: 'body', tone: 'foreground' },
});

type TextVariants = VariantProps<typeof getTextClasses>;
export type Tone = NonNullable<TextVariants['tone']>;

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps, TextVariants {
  /** Gives digits equal widths, so amounts align in a column. */
  tabular?: boolean;
}

export function Text({ variant, tone, tabular, className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      className={getTextClasses({ variant, tone, className })}
      style={tabular ? [TABULAR_STYLE, style] : style}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}
