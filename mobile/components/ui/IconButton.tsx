/** A round 44-point button with an icon and an accessible name. */
import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '@/lib/hooks/usePalette';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import type { Tone } from './Text';

const getButtonClasses = cva('h-11 w-11 items-center justify-center rounded-full active:opacity-60', {
  variants: { variant: { plain: '', raised: 'bg-raised', floating: 'bg-bar shadow-md' } },
});

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'raised' | 'floating';
  tone?: Tone;
  isBusy?: boolean;
  className?: string;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'plain', tone = 'accent', isBusy, className } = props;
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      className={getButtonClasses({ variant, className })}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        <Icon name={icon} tone={tone} size={24} />
      )}
    </Pressable>
  );
}
