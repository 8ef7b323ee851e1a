import { Screen } from '@/components/Screen';

export function PlaceEditorScreen() {
  return <Screen title="PlaceEditor">{null}</Screen>;
}
