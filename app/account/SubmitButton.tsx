import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { PillButton } from '@/components/PillButton';

interface SubmitButtonProps {
  label: string;
  form: { failureMessage?: string; isSubmitting: boolean; submitForm(): void };
}

/** Shows the reason for a failed submission above the button. */
export function SubmitButton({ label, form }: SubmitButtonProps) {
  return (
    <>
      <FieldError isOnGradient message={form.failureMessage} />
      <PillButton
        variant="onGradient"
        label={label}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 6 } });
