/** A labelled button. A screen has at most one `primary`. */
import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '@/lib/hooks/usePalette';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

const getButtonClasses = cva(
  'flex-row items-center justify-center gap-2 rounded-card py-2 active:opacity-70',
  {
    variants: {
      variant: { primary: 'bg-amber', secondary: 'bg-raised', danger: 'bg-raised', plain: '' },
      size: { regular: 'min-h-[52px] px-4', compact: 'min-h-11 px-3' },
      disabled: { true: 'opacity-40' },
    },
  },
);

const TONES = {
  primary: { label: 'on-amber', icon: 'on-amber' },
  secondary: { label: 'foreground', icon: 'accent' },
  danger: { label: 'danger', icon: 'danger' },
  plain: { label: 'accent', icon: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  size?: 'regular' | 'compact';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibleName?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', size = 'regular', icon, disabled, isBusy, className } = props;
  const palette = usePalette();
  const tones = TONES[variant];
  return (
    <Pressable
      role="button"
      aria-label={props.accessibleName ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={getButtonClasses({ variant, size, disabled, className })}
    >
      {isBusy && <ActivityIndicator color={palette[tones.icon]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} tone={tones.icon} />}
      <Text
        variant={size === 'regular' ? 'strong' : 'label'}
        tone={tones.label}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
