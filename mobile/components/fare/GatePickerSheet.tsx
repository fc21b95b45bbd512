/** Searches the gates as the user types. It is open while it is mounted. */
import { useDeferredValue, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TextInput } from 'react-native';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { GateList } from './GateList';
import type { GateListProps } from './GateList';

interface GatePickerSheetProps extends Omit<GateListProps, 'query'> {
  title: string;
  onClose: () => void;
}

export function GatePickerSheet({ title, onClose, ...listProps }: GatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  // The typed character is painted first, and the next key interrupts the render of the list.
  const deferredQuery = useDeferredValue(query);

  return (
    <Sheet title={title} onClose={onClose} onShow={() => inputRef.current?.focus()} isTall>
      <View className="px-4 pb-3">
        <SearchField label={t('fare.picker.search')} value={query} onChangeText={setQuery} ref={inputRef} />
      </View>
      <DeferredContent>
        <GateList {...listProps} query={deferredQuery} />
      </DeferredContent>
    </Sheet>
  );
}
