import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { BLOCK_GAP, PILL_HEIGHT, SCREEN_PADDING } from '@/constants/layout';
import { commonText } from '@/constants/text/common';
import { placeEditorText } from '@/constants/text/placeEditor';
import { usePlaceUpdate } from '@/hooks/usePlaceUpdate';

import { useAppTheme } from '../config/theme';
import type { RootScreenProps } from '../navigation/routes';
import { usePlaces } from '../store/selectors';
import { AddressField } from './AddressField';
import { DeletePlaceButton } from './DeletePlaceButton';
import { DiscardGuard } from './DiscardGuard';
import { ModeField } from './ModeField';
import { NameField } from './NameField';
import { getChangedFields, hasUnconfirmedQuery, type PlaceFormValues } from './placeForm';
import { RegionFields } from './RegionFields';
import { SwitchFields } from './SwitchFields';
import { usePlaceForm } from './usePlaceForm';

const FOOTER_PADDING = 8;
const FOOTER_HEIGHT = PILL_HEIGHT + 2 * FOOTER_PADDING;
/** Keeps the focused field and the error below it above the footer. */
const CARET_CLEARANCE = FOOTER_HEIGHT + 56;

export function PlaceEditorScreen({ navigation, route }: RootScreenProps<'PlaceEditor'>) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  const savedPlace = usePlaces().find(({ id }) => id === route.params?.placeId);
  const [initialPlace] = useState(savedPlace);
  const { form, lookup } = usePlaceForm(initialPlace);
  const { control, formState } = form;

  // Navigation waits for the render in which `DiscardGuard` has stopped intercepting it.
  const [isClosing, setIsClosing] = useState(false);
  const closeEditor = () => setIsClosing(true);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  const { addPlace, updatePlace, isSaving, relocationDialog } = usePlaceUpdate(closeEditor);

  function saveValues(values: PlaceFormValues): void {
    Keyboard.dismiss();
    if (!initialPlace || !savedPlace) return addPlace(values);
    const changes = getChangedFields(initialPlace, values);
    if (Object.keys(changes).length === 0) return closeEditor();
    updatePlace(savedPlace, changes);
  }

  /** Only the name and the address, the first two fields, can be invalid. */
  function showErrors(): void {
    scrollViewRef.current?.scrollTo({ y: 0 });
    const values = form.getValues();
    if (hasUnconfirmedQuery(values)) void lookup.searchAddress(values.addressQuery);
  }

  return (
    <Screen
      title={initialPlace ? placeEditorText.editTitle : placeEditorText.addTitle}
      headerRight={
        <PillButton variant="text" label={commonText.cancel} onPress={navigation.goBack} />
      }
    >
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {initialPlace && !savedPlace && !isClosing && (
          <Notice icon="alert-circle-outline" message={placeEditorText.deletedElsewhere} />
        )}
        <NameField control={control} onSubmit={() => form.setFocus('addressQuery')} />
        <AddressField control={control} lookup={lookup} />
        <RegionFields control={control} lookup={lookup} />
        <ModeField control={control} />
        <SwitchFields control={control} />
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[
          styles.footer,
          { backgroundColor: colors.background, borderColor: colors.outlineVariant },
        ]}
      >
        {savedPlace && <DeletePlaceButton place={savedPlace} onDelete={closeEditor} />}
        <PillButton
          label={commonText.save}
          isBusy={isSaving || isClosing}
          disabled={lookup.isPositionPending}
          onPress={() => void form.handleSubmit(saveValues, showErrors)()}
          style={styles.saveButton}
        />
      </KeyboardStickyView>
      {relocationDialog}
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isClosing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: BLOCK_GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
  saveButton: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SCREEN_PADDING,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: FOOTER_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
