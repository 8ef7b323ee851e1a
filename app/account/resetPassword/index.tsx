import { useState } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { useServices } from '@/app/store/appContext';
import { PillButton } from '@/components/PillButton';
import { accountText } from '@/constants/text/account';
import { passwordResetSchema } from '@/domain/credentials';

import { AccountScreen } from '../AccountScreen';
import { EmailField } from '../fields';
import { SubmitButton } from '../SubmitButton';
import { useAccountForm } from '../useAccountForm';

const text = accountText.resetPassword;

export function ResetPasswordScreen({ navigation, route }: RootScreenProps<'ResetPassword'>) {
  const { account } = useServices();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const form = useAccountForm({
    schema: passwordResetSchema,
    defaultValues: route.params,
    async onSubmit({ email }) {
      await account.sendPasswordReset(email);
      setRecipientEmail(email);
    },
  });

  return recipientEmail ? (
    <AccountScreen title={text.sentTitle} message={text.formatSent(recipientEmail)}>
      <PillButton variant="onGradient" label={text.signIn} onPress={navigation.goBack} />
    </AccountScreen>
  ) : (
    <AccountScreen title={text.title} message={text.message}>
      <EmailField control={form.control} name="email" onSubmitEditing={form.submitForm} />
      <SubmitButton label={text.submit} form={form} />
    </AccountScreen>
  );
}
