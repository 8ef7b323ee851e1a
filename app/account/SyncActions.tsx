import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { accountText, syncText } from '@/constants/text/account';
import { isMergeChoicePending } from '@/domain/syncMetadata';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import type { RootNavigation } from '../navigation/routes';
import { useServices } from '../store/appContext';
import { useSyncMetadata, useSyncStatus } from '../store/sync';
import { showToast } from '../store/toastStore';

interface Action {
  label: string;
  isBusy?: boolean;
  onPress(): void;
}

function ActionRow({ secondary, primary }: { secondary: Action; primary: Action }) {
  return (
    <View style={styles.row}>
      <PillButton {...secondary} variant="outline" style={styles.rowButton} />
      <PillButton {...primary} style={styles.rowButton} />
    </View>
  );
}

export function SyncActions() {
  const { account, sync } = useServices();
  const { navigate } = useNavigation<RootNavigation>();
  const { isSyncing } = useSyncStatus();
  const metadata = useSyncMetadata();
  const [cancelDeletion] = useAsyncAction(account.cancelDeletion);
  const [signOut] = useAsyncAction(async () => {
    await account.signOut();
    showToast(syncText.signedOutToast);
  });
  const params = { email: metadata.email ?? '' };
  const openDeletion = () => navigate('DeleteAccount', params);

  if (metadata.syncUserId === null) {
    return (
      <PillButton label={accountText.signIn.title} onPress={() => navigate('SignIn', params)} />
    );
  }
  if (metadata.accountIssue === 'deletionPending') {
    return (
      <ActionRow
        secondary={{ label: syncText.keepAccount, onPress: cancelDeletion }}
        primary={{ label: syncText.finishDeletion, onPress: openDeletion }}
      />
    );
  }
  return (
    <View>
      <ActionRow
        secondary={{ label: syncText.signOut, onPress: signOut }}
        primary={
          isMergeChoicePending(metadata)
            ? { label: syncText.choose, onPress: () => navigate('MergeChoice', params) }
            : { label: syncText.syncNow, isBusy: isSyncing, onPress: sync.syncNow }
        }
      />
      <PillButton
        variant="dangerText"
        label={accountText.deleteAccount.title}
        onPress={openDeletion}
        style={styles.deleteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rowButton: { flexGrow: 1, minWidth: '47%', paddingHorizontal: 10 },
  deleteButton: { alignSelf: 'center', marginTop: 4, marginBottom: -8 },
});
