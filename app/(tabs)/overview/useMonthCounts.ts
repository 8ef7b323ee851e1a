import { formatMonthName } from '@/app/config/locale';
import { useSnapshot } from '@/app/store/selectors';
import { overviewText } from '@/constants/text/overview';
import type { YearSummary } from '@/domain/counts';
import type { CountMode } from '@/domain/place';
import { listMonthsOfYear, type Month } from '@/domain/time';

export interface MonthCount {
  month: Month;
  /** 0 for an unreadable month. */
  count: number;
  /** The count as displayed, which distinguishes an unreadable month from an empty one. */
  countText: string;
  isEmpty: boolean;
  accessibilityLabel: string;
}

/** Returns the twelve months of `summary`, January first. */
export function useMonthCounts({ year, byMonth }: YearSummary, mode: CountMode): MonthCount[] {
  const unreadableMonths = useSnapshot((snapshot) => snapshot.unreadableMonths);
  return listMonthsOfYear(year).map((month, monthIndex) => {
    const count = unreadableMonths.includes(month) ? null : (byMonth[monthIndex] ?? 0);
    return {
      month,
      count: count ?? 0,
      countText: String(count ?? overviewText.unknownCount),
      isEmpty: count === 0,
      accessibilityLabel: overviewText.formatMonthLabel(formatMonthName(month), count, mode),
    };
  });
}
