import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import type { RootScreenProps } from '@/app/navigation/routes';
import { useScreenPlatform } from '@/app/store/appContext';
import qrCodeImage from '@/assets/qr-code.png';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { CARD_RADIUS, DIALOG_RADIUS, SCREEN_PADDING } from '@/constants/layout';
import { shareText } from '@/constants/text/share';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function ShareScreen({ navigation }: RootScreenProps<'Share'>) {
  const { colors } = useAppTheme();
  const { fileSharer } = useScreenPlatform();
  const [shareQrCode, isSharing] = useAsyncAction(
    () => fileSharer.shareImage(shareText.fileName, qrCodeImage),
    shareText.shareFailed,
  );

  return (
    <Screen title={shareText.title} onBack={navigation.goBack}>
      <ScrollContent tabIndex={0}>
        <View style={styles.content}>
          {/* The image includes its white quiet zone, so it scans on the dark theme too. */}
          <View style={[styles.frame, { backgroundColor: colors.primaryContainer }]}>
            <Image
              accessible
              aria-label={shareText.imageLabel}
              source={qrCodeImage}
              style={styles.image}
            />
          </View>
          <Text role="heading" variant="headlineSmall" style={styles.centered}>
            {shareText.heading}
          </Text>
          <Text variant="bodyLarge" style={[styles.centered, { color: colors.onSurfaceVariant }]}>
            {shareText.message}
          </Text>
        </View>
      </ScrollContent>
      <PillButton
        icon="export-variant"
        label={shareText.share}
        isBusy={isSharing}
        onPress={shareQrCode}
        style={styles.button}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  frame: {
    width: '84%',
    maxWidth: 320,
    aspectRatio: 1,
    marginBottom: 12,
    padding: DIALOG_RADIUS - CARD_RADIUS,
    borderRadius: DIALOG_RADIUS,
  },
  image: { width: '100%', height: '100%', borderRadius: CARD_RADIUS },
  centered: { maxWidth: 320, textAlign: 'center' },
  button: { marginHorizontal: SCREEN_PADDING, marginBottom: SCREEN_PADDING },
});
