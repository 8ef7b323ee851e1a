import { useCallback, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';

import { formatDate } from '@/app/config/locale';
import type { RootScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { SCREEN_PADDING } from '@/constants/layout';
import { recordLogText } from '@/constants/text/recordLog';
import type { LoggedVisit, LogItem } from '@/domain/recordLog';
import type { Month } from '@/domain/time';

import { DateHeader } from './DateHeader';
import { DeleteVisitDialog } from './DeleteVisitDialog';
import { PauseRow } from './PauseRow';
import { useRecordLog } from './useRecordLog';
import { VisitRow } from './VisitRow';

const MIN_ROW_HEIGHTS: Record<LogItem['type'], number> = { date: 34, visit: 66, pause: 86 };
const INITIAL_CONTENT_HEIGHT = 750;

/** The number of rows that fill one screen, which depends on the share of date headers. */
function countInitialRows(items: readonly LogItem[]): number {
  let contentHeight = 0;
  const lastIndex = items.findIndex(({ type }) => {
    contentHeight += MIN_ROW_HEIGHTS[type];
    return contentHeight >= INITIAL_CONTENT_HEIGHT;
  });
  return lastIndex === -1 ? items.length : lastIndex + 1;
}

export function RecordLogScreen({ navigation }: RootScreenProps<'RecordLog'>) {
  const { items, hasOlderRecords, hasReadFailed, loadNextMonth, loadNextPage } = useRecordLog();
  const [visitToDelete, setVisitToDelete] = useState<LoggedVisit | null>(null);

  const openCalendar = useCallback(
    (month?: Month) => navigation.popTo('Tabs', { screen: 'Calendar', params: { month } }),
    [navigation],
  );

  const renderItem = useCallback<ListRenderItem<LogItem>>(
    ({ item }) => {
      switch (item.type) {
        case 'date':
          return <DateHeader title={formatDate(item.localDate)} />;
        case 'pause':
          return <PauseRow pause={item.pause} onFillIn={openCalendar} />;
        case 'visit':
          return <VisitRow visit={item.visit} place={item.place} onDelete={setVisitToDelete} />;
      }
    },
    [openCalendar],
  );

  function renderStatus() {
    if (hasReadFailed) {
      return (
        <EmptyState
          icon="database-alert-outline"
          title={recordLogText.unreadableTitle}
          message={recordLogText.unreadableMessage}
        >
          {hasOlderRecords && (
            <PillButton
              variant="outline"
              label={recordLogText.showOlderRecords}
              onPress={loadNextMonth}
            />
          )}
        </EmptyState>
      );
    }
    if (hasOlderRecords) return <LoadingState />;
    if (items.length > 0) return null;
    return (
      <EmptyState
        icon="history"
        title={recordLogText.emptyTitle}
        message={recordLogText.emptyMessage}
      >
        <PillButton label={recordLogText.openCalendar} onPress={openCalendar} />
      </EmptyState>
    );
  }

  return (
    <Screen title={recordLogText.title} onBack={navigation.goBack}>
      {items.length === 0 ? (
        renderStatus()
      ) : (
        <FlatList
          data={items}
          renderItem={renderItem}
          initialNumToRender={countInitialRows(items)}
          windowSize={7}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          ListFooterComponent={renderStatus()}
          contentContainerStyle={styles.content}
        />
      )}
      {visitToDelete && (
        <DeleteVisitDialog {...visitToDelete} onClose={() => setVisitToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
