import { useController, useFormState } from 'react-hook-form';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/IconAction';
import { PillButton } from '@/components/PillButton';
import { PillInput } from '@/components/PillInput';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { placeEditorText } from '@/constants/text/placeEditor';

import { useAppTheme } from '../config/theme';
import type { PlaceFieldProps } from './placeForm';
import { SearchResults } from './SearchResults';
import { useChosenPosition } from './useChosenPosition';
import type { PositionLookup } from '@/hooks/usePositionLookup';

export function AddressField({ control, lookup }: PlaceFieldProps & { lookup: PositionLookup }) {
  const { colors } = useAppTheme();
  const {
    field: { ref, value: query, onChange, onBlur },
  } = useController({ control, name: 'addressQuery' });
  const { errors, isSubmitted } = useFormState({ control });
  const { coordinates, isQueryUnconfirmed } = useChosenPosition(control);
  const { state } = lookup;

  // Text is unconfirmed from its first keystroke, which is an error only once Save was pressed.
  const validationError = isSubmitted
    ? (errors.latitude ?? errors.longitude ?? errors.addressQuery ?? errors.address)
    : undefined;
  const errorMessage =
    state.status === 'searchFailed'
      ? placeEditorText.searchErrors[state.reason]
      : validationError?.message;

  function changeQuery(text: string): void {
    lookup.cancelLookup();
    onChange(text);
  }

  function submitQuery(): void {
    Keyboard.dismiss();
    void lookup.searchAddress(query);
  }

  return (
    <View style={styles.field}>
      <PillInput
        ref={ref}
        label={placeEditorText.address}
        icon="map-marker-outline"
        placeholder={placeEditorText.addressPlaceholder}
        autoComplete="street-address"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={changeQuery}
        onBlur={onBlur}
        onSubmitEditing={submitQuery}
        errorMessage={errorMessage}
        trailing={
          <>
            {query !== '' && (
              <IconAction
                icon="close"
                label={placeEditorText.clearAddress}
                color={colors.onSurfaceVariant}
                onPress={() => changeQuery('')}
              />
            )}
            {state.status === 'searching' || state.status === 'reverseGeocoding' ? (
              <ActivityIndicator
                aria-label={placeEditorText.searching}
                color={colors.primary}
                style={styles.indicator}
              />
            ) : (
              <IconAction
                icon="magnify"
                label={placeEditorText.search}
                color={colors.primary}
                disabled={query.trim() === ''}
                onPress={submitQuery}
              />
            )}
          </>
        }
      />
      {state.status === 'matched' && (
        <SearchResults results={state.results} onSelect={lookup.selectResult} />
      )}
      {coordinates && isQueryUnconfirmed && errorMessage !== undefined && (
        <PillButton
          variant="text"
          icon="pencil-outline"
          label={placeEditorText.keepPin}
          onPress={() => lookup.selectResult({ ...coordinates, address: query })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  indicator: { width: MIN_TARGET_SIZE },
});
