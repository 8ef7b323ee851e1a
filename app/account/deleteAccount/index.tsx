import { Keyboard } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { useServices } from '@/app/store/appContext';
import { showToast } from '@/app/store/toastStore';
import { PillButton } from '@/components/PillButton';
import { accountText } from '@/constants/text/account';
import { commonText } from '@/constants/text/common';
import { reauthenticationSchema } from '@/domain/credentials';

import { AccountScreen } from '../AccountScreen';
import { PasswordField } from '../fields';
import { SubmitButton } from '../SubmitButton';
import { useAccountForm } from '../useAccountForm';

const text = accountText.deleteAccount;

export function DeleteAccountScreen({ navigation, route }: RootScreenProps<'DeleteAccount'>) {
  const { account } = useServices();
  const form = useAccountForm({
    schema: reauthenticationSchema,
    defaultValues: { password: '' },
    messageOverrides: { invalidCredentials: text.wrongPassword },
    async onSubmit({ password }) {
      await account.deleteAccount(password);
      showToast(text.done);
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <AccountScreen title={text.title} message={text.formatMessage(route.params.email)}>
      {/* The return key does not submit, because a deletion cannot be undone. */}
      <PasswordField
        control={form.control}
        name="password"
        returnKeyType="done"
        onSubmitEditing={Keyboard.dismiss}
      />
      <SubmitButton label={text.submit} form={form} />
      {!form.isSubmitting && (
        <PillButton
          variant="onGradientText"
          label={commonText.cancel}
          onPress={navigation.goBack}
        />
      )}
    </AccountScreen>
  );
}
