import { Screen } from '@/components/Screen';

export function PlacesScreen() {
  return (
    <Screen title="Places" isTab>
      {null}
    </Screen>
  );
}
