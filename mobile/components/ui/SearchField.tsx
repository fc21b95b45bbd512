/** A search box with a clear button. */
import type { ReactElement, Ref } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '@/lib/hooks/usePalette';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, value, onChangeText, ref }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-2 rounded-card bg-raised pl-3">
      <Icon name="magnify" tone="muted" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 font-regular text-[16px] text-foreground"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
