/** A pill that selects one option (`radio`), toggles a filter (`checkbox`) or opens a picker (`button`). */
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { playHaptic } from '@/lib/feedback/haptics';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  accessibleName?: string;
  className?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, role, onPress, isSelected = false, icon, accessibleName, className } = props;
  const tone = isSelected ? 'on-amber' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 active:opacity-70',
        isSelected ? 'border-amber bg-amber' : 'border-line bg-card',
        className,
      )}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      {role === 'button' && <Icon name="chevron-down" tone={tone} size={18} />}
    </Pressable>
  );
}
