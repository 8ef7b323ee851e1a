import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from '@/components/BrandGradient';
import { IconAction } from '@/components/IconAction';
import { Logo } from '@/components/Logo';
import { BLOCK_GAP, MIN_TARGET_SIZE, PILL_HEIGHT, SCREEN_PADDING } from '@/constants/layout';
import { commonText } from '@/constants/text/common';

import { useAppTheme } from '../config/theme';

/** Below this screen height the logo shrinks, so that the submit button needs no scrolling. */
const MIN_REGULAR_HEIGHT = 700;

interface AccountScreenProps {
  title: string;
  message: string;
  children: ReactNode;
  /** Sits at the bottom edge when the content is shorter than the screen. */
  footer?: ReactNode;
}

export function AccountScreen({ title, message, children, footer }: AccountScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [isCompact, setIsCompact] = useState(false);
  const textStyle = [styles.centered, { color: colors.onGradient }];

  return (
    <BrandGradient
      variant="screen"
      onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.height < MIN_REGULAR_HEIGHT)}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={2 * PILL_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + BLOCK_GAP }]}
      >
        <View style={[styles.header, !isCompact && styles.regularHeader]}>
          <Logo size={isCompact ? 60 : 96} />
          <Text
            role="heading"
            variant="headlineLarge"
            maxFontSizeMultiplier={1.5}
            style={textStyle}
          >
            {title}
          </Text>
          <Text aria-live="polite" variant="bodyLarge" style={textStyle}>
            {message}
          </Text>
        </View>
        {children}
        <View style={styles.footer}>{footer}</View>
        {/* On the right, because white has too little contrast on the cyan corner. */}
        <View style={styles.closeButton}>
          <IconAction
            icon="close"
            label={commonText.close}
            color={colors.onGradient}
            onPress={navigation.goBack}
          />
        </View>
      </KeyboardAwareScrollView>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: BLOCK_GAP, paddingHorizontal: SCREEN_PADDING + 8 },
  header: { alignItems: 'center', gap: 8, paddingTop: 20 },
  regularHeader: { paddingTop: MIN_TARGET_SIZE + 16, paddingBottom: 16 },
  centered: { alignSelf: 'stretch', textAlign: 'center' },
  footer: { marginTop: 'auto' },
  closeButton: { position: 'absolute', top: 4, right: 8 },
});
