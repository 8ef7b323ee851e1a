import type { RootScreenProps } from '@/app/navigation/routes';
import { PillButton } from '@/components/PillButton';
import { accountText } from '@/constants/text/account';

import { AccountScreen } from '../AccountScreen';
import { CredentialsForm, useCredentialsForm } from '../CredentialsForm';

const text = accountText.createAccount;

export function CreateAccountScreen({ navigation, route }: RootScreenProps<'CreateAccount'>) {
  const form = useCredentialsForm('createAccount', route.params.email);
  const openSignIn = () => navigation.replace('SignIn', { email: form.getValues('email') });
  return (
    <AccountScreen
      title={text.title}
      message={text.message}
      footer={<PillButton variant="onGradientText" label={text.signIn} onPress={openSignIn} />}
    >
      <CredentialsForm form={form} />
    </AccountScreen>
  );
}
