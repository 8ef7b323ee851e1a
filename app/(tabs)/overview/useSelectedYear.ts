import { useState } from 'react';

import { useRecordedYears } from '@/app/store/selectors';

/** Follows the newest recorded year until the user selects one. Undefined without records. */
export function useSelectedYear() {
  const years = useRecordedYears();
  const [selectedYear, selectYear] = useState<number>();
  const isStale = selectedYear !== undefined && !years.includes(selectedYear);
  // Cleared, so that the picker does not jump back if that year gains a record later.
  if (isStale) selectYear(undefined);
  return { years, selectedYear: selectedYear ?? years[0], selectYear };
}
