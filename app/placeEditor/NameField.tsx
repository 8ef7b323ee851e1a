import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { PillInput } from '@/components/PillInput';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { placeEditorText } from '@/constants/text/placeEditor';
import { countCharacters, normalizeText } from '@/domain/place';

import { useAppTheme } from '../config/theme';
import type { PlaceFieldProps } from './placeForm';

export function NameField({ control, onSubmit }: PlaceFieldProps & { onSubmit(): void }) {
  const { colors } = useAppTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'name' });
  const characterCount = countCharacters(normalizeText(value));
  const counterColor = characterCount > MAX_NAME_LENGTH ? colors.error : colors.onSurfaceVariant;

  return (
    <PillInput
      ref={ref}
      label={placeEditorText.name}
      icon="tag-outline"
      placeholder={placeEditorText.namePlaceholder}
      autoComplete="off"
      enterKeyHint="next"
      submitBehavior="submit"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
      errorMessage={fieldState.error?.message}
      trailing={
        <Text variant="bodySmall" style={[styles.counter, { color: counterColor }]}>
          {placeEditorText.formatNameCounter(characterCount)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ counter: { paddingEnd: 12 } });
