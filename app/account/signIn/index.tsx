import type { RootScreenProps } from '@/app/navigation/routes';
import { PillButton } from '@/components/PillButton';
import { accountText } from '@/constants/text/account';

import { AccountScreen } from '../AccountScreen';
import { CredentialsForm, useCredentialsForm } from '../CredentialsForm';

const text = accountText.signIn;

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const form = useCredentialsForm('signIn', route.params.email);
  const getParams = () => ({ email: form.getValues('email') });
  return (
    <AccountScreen
      title={text.title}
      message={text.message}
      footer={
        <PillButton
          variant="onGradientText"
          label={text.createAccount}
          onPress={() => navigation.replace('CreateAccount', getParams())}
        />
      }
    >
      <CredentialsForm form={form} />
      <PillButton
        variant="onGradientText"
        label={text.forgotPassword}
        onPress={() => navigation.navigate('ResetPassword', getParams())}
      />
    </AccountScreen>
  );
}
