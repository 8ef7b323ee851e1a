import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { IconAction } from '@/components/IconAction';
import { Touchable } from '@/components/Touchable';
import { formatVisitDuration, VisitSummary } from '@/components/VisitSummary';
import { commonText } from '@/constants/text/common';
import { recordLogText } from '@/constants/text/recordLog';
import type { LoggedVisit } from '@/domain/recordLog';
import { isOpen } from '@/domain/visit';

import { formatRecordName } from './formatRecordName';

/** At a font scale of 1. With larger text the duration wraps below the name. */
const MIN_NAME_WIDTH = 120;

interface VisitRowProps extends LoggedVisit {
  onDelete(loggedVisit: LoggedVisit): void;
}

export const VisitRow = memo(function VisitRow({ visit, place, onDelete }: VisitRowProps) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const requestDeletion = () => onDelete({ visit, place });
  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      {/* A tap does nothing here; keyboards and screen readers use the button beside it. */}
      <Touchable role="group" tabIndex={-1} onLongPress={requestDeletion} style={styles.details}>
        <View style={styles.titleRow}>
          <Text
            variant="titleMedium"
            style={[styles.placeName, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
          >
            {commonText.formatPlaceName(place)}
          </Text>
          <Text variant="labelLarge" style={isOpen(visit) && { color: colors.success }}>
            {formatVisitDuration(visit)}
          </Text>
        </View>
        <VisitSummary visit={visit} />
      </Touchable>
      <View style={styles.action}>
        <IconAction
          icon="trash-can-outline"
          label={recordLogText.formatDeleteAction(formatRecordName({ visit, place }))}
          color={colors.outline}
          onPress={requestDeletion}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4, borderBottomWidth: 1 },
  details: { flex: 1, gap: 2, paddingVertical: 10, userSelect: 'none' },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  placeName: { flexGrow: 1, flexShrink: 1 },
  action: { marginEnd: -12 },
});
