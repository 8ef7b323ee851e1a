import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Notice } from '@/components/Notice';
import { BLOCK_GAP } from '@/constants/layout';
import { failureText, syncText } from '@/constants/text/account';
import { isMergeChoicePending, type SyncMetadata } from '@/domain/syncMetadata';
import { getLocalDate, type LocalDate } from '@/domain/time';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getSyncState, type SyncState, type SyncStatus } from '@/services/sync/status';

import { formatShortDate, formatTime } from '../config/locale';
import { useAppTheme } from '../config/theme';
import { useServices } from '../store/appContext';
import { useToday } from '../store/selectors';
import { useSyncMetadata, useSyncStatus, useUnsentCount } from '../store/sync';
import { SyncActions } from './SyncActions';
import { SyncProgressBar } from './SyncProgressBar';

const ICONS_BY_STATE: Record<SyncState, IconName> = {
  off: 'cloud-outline',
  idle: 'cloud-check',
  syncing: 'cloud-sync',
  offline: 'cloud-off-outline',
  error: 'cloud-alert',
};

function getSubtitle(status: SyncStatus, metadata: SyncMetadata, today: LocalDate): string {
  const { syncUserId, lastSyncAt } = metadata;
  if (status.accountOperation) return syncText.operations[status.accountOperation];
  if (syncUserId === null) return syncText.signedOut;
  if (lastSyncAt === null || isMergeChoicePending(metadata)) return syncText.neverSynced;
  const localDate = getLocalDate(lastSyncAt);
  return localDate === today
    ? syncText.formatSyncedToday(formatTime(lastSyncAt))
    : syncText.formatSyncedOn(formatShortDate(localDate), formatTime(lastSyncAt));
}

function getProblemMessage({ failure }: SyncStatus, metadata: SyncMetadata): string | null {
  if (metadata.accountIssue === 'deletionPending') return syncText.deletionPending;
  if (isMergeChoicePending(metadata)) return syncText.mergeChoicePending;
  if (failure === 'offline' && metadata.syncUserId !== null) return syncText.offline;
  const reason = failure ?? metadata.accountIssue;
  return reason && failureText[reason];
}

function DetailRow({ icon, label }: { icon: IconName; label: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.detailRow}>
      <Icon name={icon} size={18} color={colors.onSurfaceVariant} />
      <Text variant="bodyMedium" style={styles.fill}>
        {label}
      </Text>
    </View>
  );
}

function AccountDetails({ email }: { email: string }) {
  const unsentCount = useUnsentCount();
  return (
    <View style={styles.details}>
      <DetailRow icon="account-outline" label={email} />
      <DetailRow
        icon={unsentCount === 0 ? 'check' : 'tray-arrow-up'}
        label={syncText.formatUnsent(unsentCount)}
      />
    </View>
  );
}

export function SyncPanel() {
  const { colors } = useAppTheme();
  const { sync } = useServices();
  const status = useSyncStatus();
  const metadata = useSyncMetadata();
  const today = useToday();
  const [dismissInvalidDocuments] = useAsyncAction(sync.dismissInvalidDocuments);
  const state = sync.isAvailable ? getSyncState(status, metadata) : 'off';
  const problemMessage = getProblemMessage(status, metadata);
  const invalidCount = metadata.invalidDocumentIds.length;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={ICONS_BY_STATE[state]} isMuted={state !== 'idle' && state !== 'syncing'} />
        <View accessible style={styles.fill}>
          <Text variant="titleMedium">{syncText.formatState(state)}</Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {sync.isAvailable ? getSubtitle(status, metadata, today) : syncText.unavailable}
          </Text>
        </View>
      </View>
      {sync.isAvailable && !status.accountOperation && (
        <>
          {metadata.syncUserId !== null && <AccountDetails email={metadata.email ?? ''} />}
          {status.progress && <SyncProgressBar {...status.progress} />}
          {problemMessage && !status.progress && (
            <Notice icon="alert-circle-outline" message={problemMessage} />
          )}
          {invalidCount > 0 && (
            <Notice
              icon="file-alert-outline"
              message={syncText.formatInvalid(invalidCount)}
              actionLabel={syncText.dismiss}
              onPress={dismissInvalidDocuments}
            />
          )}
          <SyncActions />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: BLOCK_GAP },
  header: { flexDirection: 'row', alignItems: 'center', gap: BLOCK_GAP },
  details: { gap: 4 },
  // Centres the icon under the badge, and aligns the label with the title.
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: 25, paddingStart: 13 },
  fill: { flex: 1 },
});
