import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, SCREEN_PADDING } from '@/constants/layout';
import { commonText } from '@/constants/text/common';

import { IconAction } from './IconAction';
import { StorageBanner } from './StorageBanner';
import { TrackingBanner } from './TrackingBanner';

interface ScreenProps {
  title: string;
  /** A tab shows the tracking banner, and leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  /** Shows a back button. */
  onBack?(): void;
  headerRight?: ReactNode;
  /** Has no padding, so that lists scroll from edge to edge. */
  children: ReactNode;
}

export function Screen({ title, isTab = false, onBack, headerRight, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <View style={[styles.group, onBack && styles.backButtonOffset]}>
            {onBack && <IconAction icon="arrow-left" label={commonText.back} onPress={onBack} />}
            <Text
              role="heading"
              variant="headlineMedium"
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </Text>
          </View>
          {headerRight ? <View style={[styles.group, styles.actions]}>{headerRight}</View> : null}
        </View>
        {isTab && <TrackingBanner />}
        <StorageBanner />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  group: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', minHeight: MIN_TARGET_SIZE },
  backButtonOffset: { marginStart: -10 },
  title: { flexShrink: 1 },
  actions: { gap: 8 },
});
