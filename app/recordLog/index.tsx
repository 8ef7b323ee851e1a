import { Screen } from '@/components/Screen';

export function RecordLogScreen() {
  return <Screen title="RecordLog">{null}</Screen>;
}
