import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@/app/config/theme';
import { useServices } from '@/app/store/appContext';
import { useSnapshot } from '@/app/store/selectors';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { commonText } from '@/constants/text/common';
import { infoText } from '@/constants/text/info';
import type { LocationAccess, TrackingProblem } from '@/domain/health';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface Check {
  label: string;
  problem: TrackingProblem | null;
}

function listChecks(access: LocationAccess, hasRegistrationFailed: boolean): Check[] {
  const { permissionState, isPrecise, areServicesEnabled, isBackgroundRefreshEnabled } = access;
  const checks: Check[] = [
    {
      label: infoText.permissionStates[permissionState],
      problem: permissionState === 'always' ? null : permissionState,
    },
  ];
  // The OS has no precision setting for an app without a location permission.
  if (permissionState === 'always' || permissionState === 'whenInUse') {
    checks.push({ label: infoText.preciseLocation, problem: isPrecise ? null : 'approximate' });
  }
  checks.push({
    label: infoText.locationServices,
    problem: areServicesEnabled ? null : 'servicesOff',
  });
  if (Platform.OS === 'ios' || !isBackgroundRefreshEnabled) {
    checks.push({
      label: infoText.backgroundRefresh,
      problem: isBackgroundRefreshEnabled ? null : 'backgroundRefreshOff',
    });
  }
  // The OS can drop geofences without an error, so a registration is never shown as passing.
  if (hasRegistrationFailed)
    checks.push({ label: infoText.registration, problem: 'registrationFailed' });
  return checks;
}

function CheckRow({ label, problem }: Check) {
  const { colors } = useAppTheme();
  const { locationAccess } = useServices();
  const [resolveProblem] = useAsyncAction(locationAccess.resolveProblem, commonText.actionFailed);
  const labelText = (
    <Text variant="bodyLarge" style={styles.label}>
      {label}
    </Text>
  );

  if (!problem) {
    return (
      <View accessible role="group" aria-label={infoText.formatPassed(label)} style={styles.row}>
        {labelText}
        <Icon name="check-circle" color={colors.success} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={infoText.formatFix(label)}
      onPress={() => resolveProblem(problem)}
      style={styles.row}
    >
      {labelText}
      <Text variant="titleSmall" style={{ color: colors.primary }}>
        {infoText.fix}
      </Text>
      <Icon name="alert-circle" color={colors.warning} />
    </Touchable>
  );
}

export function RecordingChecklist() {
  const access = useSnapshot(({ state }) => state.health.access);
  const hasRegistrationFailed = useSnapshot(({ state }) => state.health.hasRegistrationFailed);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="titleMedium" style={styles.title}>
        {infoText.recording}
      </Text>
      {access ? (
        listChecks(access, hasRegistrationFailed).map((check) => (
          <CheckRow key={check.label} {...check} />
        ))
      ) : (
        <Text variant="bodyLarge">{infoText.checking}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  title: { marginBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 5 },
  label: { flex: 1 },
});
