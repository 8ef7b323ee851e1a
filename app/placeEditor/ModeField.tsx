import { useController } from 'react-hook-form';

import { SegmentedControl } from '@/components/SegmentedControl';
import { placeEditorText } from '@/constants/text/placeEditor';

import type { PlaceFieldProps } from './placeForm';

export function ModeField({ control }: PlaceFieldProps) {
  const { field } = useController({ control, name: 'mode' });
  return (
    <SegmentedControl
      label={placeEditorText.mode}
      labelsByValue={placeEditorText.modes}
      selectedValue={field.value}
      onChange={field.onChange}
    />
  );
}
