import { useNavigation } from '@react-navigation/native';

import { accountText } from '@/constants/text/account';
import { newAccountSchema, signInSchema } from '@/domain/credentials';

import type { RootNavigation } from '../navigation/routes';
import { useServices } from '../store/appContext';
import { EmailField, PasswordField } from './fields';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';

export function useCredentialsForm(method: 'signIn' | 'createAccount', email: string) {
  const { account } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const form = useAccountForm({
    schema: method === 'signIn' ? signInSchema : newAccountSchema,
    defaultValues: { email, password: '' },
    async onSubmit(credentials) {
      const { isMergeChoicePending } = await account[method](credentials);
      // The user may have closed the screen during a slow request.
      if (!navigation.isFocused()) return;
      if (isMergeChoicePending) navigation.replace('MergeChoice', { email: credentials.email });
      else navigation.goBack();
    },
  });
  return { ...form, method };
}

export function CredentialsForm({ form }: { form: ReturnType<typeof useCredentialsForm> }) {
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew={form.method === 'createAccount'}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={accountText[form.method].submit} form={form} />
    </>
  );
}
