import { ScrollView, StyleSheet } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import { usePlaces } from '@/app/store/selectors';
import { NoPlaces } from '@/components/NoPlaces';
import { PillButton } from '@/components/PillButton';
import { PillPicker } from '@/components/PillPicker';
import { Screen } from '@/components/Screen';
import { BLOCK_GAP, PILL_HEIGHT, SCREEN_PADDING } from '@/constants/layout';
import { calendarText } from '@/constants/text/calendar';
import { commonText } from '@/constants/text/common';

import { Legend } from './Legend';
import { MonthCard } from './MonthCard';
import { TotalTiles } from './TotalTiles';
import { useCalendarSelection } from './useCalendarSelection';

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>) {
  const places = usePlaces();
  const { place, month, selectPlace, selectMonth, selectCurrentMonth } = useCalendarSelection(
    places,
    route.params,
  );

  if (!place) {
    return (
      <Screen title={commonText.tabs.Calendar} isTab>
        <NoPlaces
          icon="calendar-month-outline"
          title={calendarText.emptyTitle}
          message={calendarText.emptyMessage}
          onAddPlace={() => navigation.navigate('PlaceEditor')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={commonText.tabs.Calendar}
      isTab
      headerRight={
        <PillButton variant="text" label={calendarText.today} onPress={selectCurrentMonth} />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <PillPicker<string>
          label={calendarText.place}
          icon={place.active ? 'map-marker' : 'map-marker-off'}
          options={places.map((option) => ({
            value: option.id,
            label: commonText.formatPlaceName(option),
          }))}
          selectedValue={place.id}
          onChange={selectPlace}
          style={styles.picker}
        />
        <MonthCard place={place} month={month} onMonthChange={selectMonth} />
        <Legend />
        <TotalTiles place={place} month={month} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: BLOCK_GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  picker: { minHeight: PILL_HEIGHT },
});
