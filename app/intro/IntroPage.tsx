import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { BLOCK_GAP, CARD_RADIUS } from '@/constants/layout';

import { useAppTheme } from '../config/theme';

const PAGE_PADDING = 24;
const MAX_COMPACT_HEIGHT = 700;

export interface IntroFeature {
  icon: IconName;
  description: string;
}

interface IntroPageProps {
  renderArtwork(size: number): ReactNode;
  title: string;
  message: string;
  features: readonly IntroFeature[];
  /** One or two buttons, which stay visible while the rest scrolls. */
  children: ReactNode;
}

export function IntroPage({ renderArtwork, title, message, features, children }: IntroPageProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [isCompact, setIsCompact] = useState(false);
  const color = colors.onGradient;

  return (
    <View
      onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.height <= MAX_COMPACT_HEIGHT)}
      style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[styles.header, isCompact && styles.compactGap]}>
          {renderArtwork(isCompact ? 56 : 104)}
          <Text
            role="heading"
            variant={isCompact ? 'headlineMedium' : 'displaySmall'}
            maxFontSizeMultiplier={1.5}
            style={[styles.centered, { color }]}
          >
            {title}
          </Text>
          <Text variant="titleSmall" style={[styles.centered, styles.message, { color }]}>
            {message}
          </Text>
        </View>
        <View style={[styles.features, isCompact && styles.compactGap]}>
          {features.map(({ icon, description }) => (
            <View
              key={icon}
              style={[
                styles.feature,
                isCompact && styles.compactFeature,
                { backgroundColor: colors.gradientSurface },
              ]}
            >
              <Icon name={icon} size={26} color={color} />
              <Text
                variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
                style={[styles.description, { color }]}
              >
                {description}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: BLOCK_GAP, paddingHorizontal: PAGE_PADDING, paddingTop: 8 },
  header: { flexGrow: 5, alignItems: 'center', justifyContent: 'center', gap: BLOCK_GAP },
  centered: { textAlign: 'center' },
  message: { maxWidth: 320 },
  features: { flexGrow: 1, gap: BLOCK_GAP },
  compactGap: { gap: 6 },
  feature: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 14,
    borderRadius: CARD_RADIUS,
  },
  compactFeature: { gap: 10, padding: 8 },
  description: { flex: 1 },
  actions: { gap: 4, paddingHorizontal: PAGE_PADDING, paddingVertical: BLOCK_GAP },
});
