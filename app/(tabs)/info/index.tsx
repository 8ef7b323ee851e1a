import { Screen } from '@/components/Screen';

export function InfoScreen() {
  return (
    <Screen title="Info" isTab>
      {null}
    </Screen>
  );
}
