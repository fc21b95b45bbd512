/** Tells the user that some stored records could not be read, and offers to read them again. */
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { RecordStore } from '@/lib/storage/recordStore';
import { Button } from './Button';
import { Notice } from './Notice';

export function UnreadableRecordsNotice<Item>({ store }: { store: RecordStore<Item> }): ReactElement | null {
  const { t } = useTranslation();
  const hasUnreadableRows = useStore(store.state, (state) => state.hasUnreadableRows);
  if (!hasUnreadableRows) return null;
  return (
    <Notice tone="warning" message={t('common.unreadableRecords')}>
      <Button label={t('common.retry')} variant="secondary" size="compact" onPress={store.load} />
    </Notice>
  );
}
