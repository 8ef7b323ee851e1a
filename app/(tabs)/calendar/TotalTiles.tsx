import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatMonthName } from '@/app/config/locale';
import { useAppTheme } from '@/app/config/theme';
import { useDayRecords } from '@/app/store/dayRecords';
import { Card } from '@/components/Card';
import { BLOCK_GAP } from '@/constants/layout';
import { calendarText } from '@/constants/text/calendar';
import { commonText } from '@/constants/text/common';
import { summarizeYear } from '@/domain/counts';
import type { Place } from '@/domain/place';
import { getYear, listMonthsOfYear, type Month } from '@/domain/time';

/** At a font scale of 1. With larger text the tiles stack. */
const MIN_TILE_WIDTH = 110;

interface TotalTileProps {
  place: Place;
  year: number;
  /** The months of `year` to sum. */
  months: Month[];
  periodName: string;
}

function TotalTile({ place, year, months, periodName }: TotalTileProps) {
  const { colors, fonts } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { dayRecords, isLoading, isIncomplete } = useDayRecords(months);
  const count = isLoading ? 0 : summarizeYear(place.id, year, dayRecords).count;
  const caption = calendarText.formatTotalCaption(
    commonText.formatUnit(count, place.mode),
    periodName,
  );
  const isUnknown = isIncomplete && count === 0;
  const countLabel = isUnknown ? '–' : count;
  const warning = isUnknown ? calendarText.unknownTotal : calendarText.incompleteTotal;
  const total = `${isLoading ? commonText.loading : countLabel} ${caption}`;

  return (
    <Card
      accessible
      role="group"
      aria-label={isIncomplete ? `${total}. ${warning}` : total}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      {isLoading ? (
        <ActivityIndicator
          aria-hidden
          color={colors.primary}
          style={{ height: fonts.displaySmall.lineHeight }}
        />
      ) : (
        <Text variant="displaySmall">{countLabel}</Text>
      )}
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {caption}
      </Text>
      {isIncomplete && (
        <Text variant="labelMedium" style={{ color: colors.onWarningContainer }}>
          {warning}
        </Text>
      )}
    </Card>
  );
}

export function TotalTiles({ place, month }: { place: Place; month: Month }) {
  const year = getYear(month);
  return (
    <View style={styles.tiles}>
      <TotalTile place={place} year={year} months={[month]} periodName={formatMonthName(month)} />
      <TotalTile
        place={place}
        year={year}
        months={listMonthsOfYear(year)}
        periodName={String(year)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: BLOCK_GAP },
  tile: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', paddingVertical: 10 },
});
