import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { showToast } from '@/app/store/toastStore';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { overviewText } from '@/constants/text/overview';
import type { YearSummary } from '@/domain/counts';
import type { Place } from '@/domain/place';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface YearTotalProps {
  place: Place;
  summary: YearSummary;
  isIncomplete: boolean;
}

/** The count with its unit and year. A press copies the number alone. */
export function YearTotal({ place, summary: { count, year }, isIncomplete }: YearTotalProps) {
  const { colors } = useAppTheme();
  const [copyCount] = useAsyncAction(async () => {
    const isCopied = await setStringAsync(String(count));
    if (!isCopied) throw new Error(`setStringAsync returned false for count=${count}`);
    showToast(overviewText.formatCopied(count, isIncomplete));
  }, overviewText.copyFailed);

  const total = overviewText.formatTotal(count, place.mode, year);
  const mutedStyle = { color: colors.onSurfaceVariant };
  return (
    <Touchable
      aria-label={overviewText.formatCopyLabel(total, place.name, isIncomplete)}
      onPress={() => copyCount()}
      style={styles.total}
    >
      <View style={styles.countRow}>
        <Text variant={count > 0 ? 'displaySmall' : 'titleLarge'} style={count === 0 && mutedStyle}>
          {count}
        </Text>
        <Icon name="content-copy" size={count > 0 ? 18 : 14} color={colors.onSurfaceVariant} />
      </View>
      <Text variant="bodyMedium" style={[styles.unit, mutedStyle]}>
        {overviewText.formatUnitInYear(count, place.mode, year)}
      </Text>
      {isIncomplete && (
        <View style={[styles.warning, { backgroundColor: colors.warningContainer }]}>
          <Text variant="labelSmall" style={{ color: colors.onWarningContainer }}>
            {overviewText.incomplete}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'flex-end', marginStart: 'auto' },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  unit: { marginTop: -2 },
  warning: { marginTop: 4, paddingHorizontal: 8, paddingVertical: 2, borderRadius: 10 },
});
