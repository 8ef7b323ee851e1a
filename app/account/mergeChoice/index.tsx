import { useState } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { useServices } from '@/app/store/appContext';
import { useUnsentCount } from '@/app/store/sync';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { PillButton } from '@/components/PillButton';
import { accountText, syncText } from '@/constants/text/account';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { AccountScreen } from '../AccountScreen';
import { ChoiceCard } from './ChoiceCard';

const text = accountText.mergeChoice;

export function MergeChoiceScreen({ navigation, route }: RootScreenProps<'MergeChoice'>) {
  const { account } = useServices();
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const [applyChoice, isApplying] = useAsyncAction(async (operation: () => Promise<void>) => {
    await operation();
    setIsConfirming(false);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <AccountScreen
      title={text.title}
      message={text.formatMessage(route.params.email)}
      footer={
        <PillButton
          variant="onGradientText"
          label={syncText.signOut}
          onPress={() => applyChoice(account.signOut)}
        />
      }
    >
      <ChoiceCard
        isPrimary
        icon="cloud-upload-outline"
        title={text.add}
        detail={text.addDetail}
        onPress={() => applyChoice(account.addLocalRecords)}
      />
      <ChoiceCard
        icon="cloud-download-outline"
        title={text.replace}
        detail={text.replaceDetail}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={text.confirmTitle}
          message={text.formatConfirmation(unsentCount)}
          confirmLabel={text.confirm}
          isBusy={isApplying}
          onConfirm={() => applyChoice(account.replaceLocalRecords)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </AccountScreen>
  );
}
