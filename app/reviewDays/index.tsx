import { Screen } from '@/components/Screen';

export function ReviewDaysScreen() {
  return <Screen title="ReviewDays">{null}</Screen>;
}
