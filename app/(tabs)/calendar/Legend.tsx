import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { calendarText } from '@/constants/text/calendar';

import { PauseRing } from './PauseRing';

const SYMBOL_SIZE = 14;

function LegendEntry({ label, children }: { label: string; children: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.entry}>
      {children}
      <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
        {label}
      </Text>
    </View>
  );
}

export function Legend() {
  const { colors } = useAppTheme();
  const filledStyle = [styles.circle, { backgroundColor: colors.primary }];
  return (
    <View style={styles.legend}>
      <LegendEntry label={calendarText.legend.recorded}>
        <View style={filledStyle} />
      </LegendEntry>
      <LegendEntry label={calendarText.legend.manual}>
        <View style={filledStyle}>
          <View style={[styles.dot, { backgroundColor: colors.onPrimary }]} />
        </View>
      </LegendEntry>
      <LegendEntry label={calendarText.legend.paused}>
        <PauseRing size={SYMBOL_SIZE} dashCount={7} />
      </LegendEntry>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    rowGap: 4,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    borderRadius: SYMBOL_SIZE / 2,
  },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
