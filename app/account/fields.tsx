import { useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { IconAction } from '@/components/IconAction';
import { PillInput, type PillInputProps } from '@/components/PillInput';
import { MIN_PASSWORD_LENGTH } from '@/constants/sync';
import { credentialText } from '@/constants/text/account';

import { useAppTheme } from '../config/theme';

interface FieldProps<Values extends FieldValues> extends Pick<
  PillInputProps,
  'returnKeyType' | 'submitBehavior'
> {
  control: Control<Values>;
  name: Path<Values>;
  onSubmitEditing(): void;
}

function CredentialField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values> & PillInputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <PillInput
      isOnGradient
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="go"
      {...inputProps}
      ref={ref}
      value={value}
      errorMessage={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <CredentialField
      {...props}
      label={credentialText.email}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      // iOS offers saved passwords only for a field of this type.
      textContentType="username"
    />
  );
}

const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  placeholder: credentialText.newPasswordHint,
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
} as const;

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: FieldProps<Values> & { isNew?: boolean }) {
  const { colors } = useAppTheme();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <CredentialField
      {...fieldProps}
      label={credentialText.password}
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      {...(isNew && NEW_PASSWORD_PROPS)}
      trailing={
        <IconAction
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? credentialText.hidePassword : credentialText.showPassword}
          color={colors.onGradient}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
