/** The user's complaints, most recently changed first. */
import type { Complaint } from '@lajur/core/complaints';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { CardGap } from '@/components/ui/CardGap';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineStrip } from '@/components/ui/OfflineStrip';
import { PlaceholderRows } from '@/components/ui/PlaceholderRows';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { UnreadableRecordsNotice } from '@/components/ui/UnreadableRecordsNotice';
import { GUTTER } from '@/constants/theme';
import { useAreComplaintsLoaded, useComplaints, useComplaintServices } from '@/lib/complaints/useComplaints';
import { useStatusRefresh } from '@/lib/complaints/useStatusRefresh';
import { useScrollProps } from '@/lib/hooks/useScrollProps';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { ComplaintCard } from './ComplaintCard';

function renderComplaint({ item }: { item: Complaint }): ReactElement {
  return <ComplaintCard complaint={item} />;
}

function NewComplaintButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button label={t('complaints.create')} icon="plus" onPress={() => router.navigate('/complaints/new')} />
  );
}

function EmptyList(): ReactElement {
  const { t } = useTranslation();
  if (!useAreComplaintsLoaded()) return <PlaceholderRows rowCount={3} />;
  return (
    <EmptyState icon="message-alert-outline" title={t('complaints.empty')} hint={t('complaints.emptyHint')}>
      <NewComplaintButton />
    </EmptyState>
  );
}

export function ComplaintListScreen(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { store } = useComplaintServices();
  const complaints = useComplaints();
  const state = useStatusRefresh(complaints);

  return (
    <Screen
      title={t('complaints.title')}
      testID="complaints-screen"
      actions={state.data && <RefreshButton state={state} />}
    >
      <OfflineStrip state={state} />
      <FlashList
        {...useScrollProps(state.refresh)}
        data={complaints}
        keyExtractor={(complaint) => complaint.localId}
        renderItem={renderComplaint}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={EmptyList}
        ListFooterComponent={
          <View className="pt-3">
            <UnreadableRecordsNotice store={store} />
          </View>
        }
      />
      {complaints.length > 0 && (
        <View className="border-t border-line bg-bar px-4 pt-3" style={{ paddingBottom: bottom + GUTTER }}>
          <NewComplaintButton />
        </View>
      )}
    </Screen>
  );
}
