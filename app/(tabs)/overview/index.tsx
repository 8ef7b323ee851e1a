import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import { useDayRecords } from '@/app/store/dayRecords';
import { usePlaces, useToday } from '@/app/store/selectors';
import { LoadingState } from '@/components/LoadingState';
import { PillPicker } from '@/components/PillPicker';
import { Screen } from '@/components/Screen';
import { BLOCK_GAP, SCREEN_PADDING } from '@/constants/layout';
import { commonText } from '@/constants/text/common';
import { overviewText } from '@/constants/text/overview';
import { getYear, listMonthsOfYear, type Month } from '@/domain/time';

import { ExportButton } from './ExportButton';
import { NoRecords } from './NoRecords';
import { PausedDaysNotice } from './PausedDaysNotice';
import { PlaceList } from './PlaceList';
import { StatusCard } from './StatusCard';
import { useSelectedYear } from './useSelectedYear';

/** The screen width below which the title, the picker and a labelled Export do not fit one row. */
const FULL_HEADER_MIN_WIDTH = 350;

export function OverviewScreen({ navigation }: TabScreenProps<'Overview'>) {
  const places = usePlaces();
  const today = useToday();
  const { years, selectedYear, selectYear } = useSelectedYear();
  const year = selectedYear ?? getYear(today);
  const records = useDayRecords(listMonthsOfYear(year));
  const { dayRecords, isLoading, isIncomplete } = records;
  const [isNarrow, setIsNarrow] = useState(false);

  const openMonth = useCallback(
    (month: Month, placeId?: string) => navigation.navigate('Calendar', { placeId, month }),
    [navigation],
  );
  const openReview = useCallback(
    (placeId: string, year: number) => navigation.navigate('ReviewDays', { placeId, year }),
    [navigation],
  );

  const status = (
    <View style={styles.status}>
      {places.length > 0 && <StatusCard />}
      {!isLoading && !isIncomplete && (
        <PausedDaysNotice year={year} dayRecords={dayRecords} onOpenMonth={openMonth} />
      )}
    </View>
  );

  const headerActions = years.length > 0 && (
    <>
      <PillPicker<number>
        label={overviewText.year}
        options={years.map((value) => ({ value, label: String(value) }))}
        selectedValue={year}
        onChange={selectYear}
      />
      <ExportButton {...records} year={year} isIconOnly={isNarrow} />
    </>
  );

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < FULL_HEADER_MIN_WIDTH)}
    >
      <Screen title={commonText.tabs.Overview} isTab headerRight={headerActions}>
        {years.length > 0 && !isLoading ? (
          // The key restarts the list at the top, so a year switch renders one screen of cards.
          <PlaceList
            key={year}
            year={year}
            places={places}
            dayRecords={dayRecords}
            isIncomplete={isIncomplete}
            header={status}
            onOpenMonth={openMonth}
            onOpenReview={openReview}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.fallback}>
            <View style={styles.inset}>{status}</View>
            {years.length > 0 ? (
              <LoadingState />
            ) : (
              <NoRecords
                hasPlaces={places.length > 0}
                onAddPlace={() => navigation.navigate('PlaceEditor')}
                onOpenCalendar={() => navigation.navigate('Calendar')}
              />
            )}
          </ScrollView>
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  status: { gap: BLOCK_GAP },
  fallback: { flexGrow: 1 },
  inset: { paddingHorizontal: SCREEN_PADDING },
});
