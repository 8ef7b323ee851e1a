import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SyncPanel } from '@/app/account/SyncPanel';
import { useAppTheme } from '@/app/config/theme';
import type { TabScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { commonText } from '@/constants/text/common';
import { disclaimerText } from '@/constants/text/disclaimer';
import { helpText } from '@/constants/text/help';
import { infoText } from '@/constants/text/info';
import { privacyText } from '@/constants/text/privacy';
import { shareText } from '@/constants/text/share';

import { LinkSection } from './LinkSection';
import { MenuRow } from './MenuRow';
import { RecordingChecklist } from './RecordingChecklist';
import { ThemeSection } from './ThemeSection';

const SCREEN_ROWS = [
  { routeName: 'RecordLog', icon: 'history', label: infoText.recordLog },
  { routeName: 'Help', icon: 'help-circle-outline', label: helpText.title },
  { routeName: 'Share', icon: 'qrcode', label: shareText.title },
  { routeName: 'Privacy', icon: 'shield-lock-outline', label: privacyText.title },
  { routeName: 'Disclaimer', icon: 'scale-balance', label: disclaimerText.title },
] as const;

export function InfoScreen({ navigation }: TabScreenProps<'Info'>) {
  const { colors } = useAppTheme();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={commonText.tabs.Info} isTab>
      <ScrollContent>
        <SyncPanel />
        <RecordingChecklist />
        <View style={styles.menu}>
          {SCREEN_ROWS.map(({ routeName, ...row }) => (
            <MenuRow key={routeName} {...row} onPress={() => navigation.navigate(routeName)} />
          ))}
        </View>
        <ThemeSection />
        <LinkSection />
        {version && (
          <Text variant="bodySmall" style={[styles.version, { color: colors.onSurfaceVariant }]}>
            {infoText.formatVersion(version)}
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  menu: { marginTop: -8 },
  version: { marginTop: 4, textAlign: 'center' },
});
