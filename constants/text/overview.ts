import { commonText } from './common';

type Unit = Parameters<typeof commonText.formatUnit>[1];

const formatUnitInYear = (count: number, unit: Unit, year: number) =>
  `${commonText.formatUnit(count, unit)} in ${year}`;

export const overviewText = {
  year: 'Year',
  export: 'Export',
  exportFailed:
    'The file could not be shared. Check that your phone has free space, then try again.',
  formatExportRefusedTitle: (year: number) => `${year} cannot be exported yet`,
  exportRefusedMessage:
    'Some of its records cannot be read, so the file would be missing days. Tap Fix at the top of the screen, then export again.',

  emptyTitle: 'No records yet',
  emptyWithoutPlaces: 'Add your workplace, and Daymark counts the days you are there.',
  emptyWithPlaces: 'Totals appear after your first arrival. You can mark past days too.',
  markDays: 'Mark days by hand',

  formatUnitInYear,
  formatTotal: (count: number, unit: Unit, year: number) =>
    `${count} ${formatUnitInYear(count, unit, year)}`,
  incomplete: 'may be too low',
  formatCopyLabel: (total: string, placeName: string, isIncomplete: boolean) =>
    `${total} at ${placeName}${isIncomplete ? ', may be too low' : ''}. Copy the number`,
  formatCopied: (count: number, isIncomplete: boolean) =>
    `Copied ${count}${isIncomplete ? ', which may be too low' : ''}`,
  copyFailed: 'The number could not be copied. Please try again.',

  byMonth: 'By month',
  formatMonthLabel: (monthName: string, count: number | null, unit: Unit) =>
    `${monthName}: ${count === null ? 'cannot be read' : commonText.formatCount(count, unit)}`,
  formatChartLabel: (monthLabels: string[]) => `Bar chart. ${monthLabels.join(', ')}`,
  unknownCount: '?',
  openCalendarHint: 'Opens this month in the calendar',

  formatReviewNotice(dayCount: number, unit: Unit) {
    const subject =
      unit === 'days' ? `${dayCount} of these days` : commonText.formatCount(dayCount, 'days');
    return `${subject} ${dayCount === 1 ? 'is' : 'are'} worth checking`;
  },
  formatPausedNotice: (dayCount: number, year: number) =>
    dayCount === 1
      ? `1 paused day in ${year} has no record`
      : `${dayCount} paused days in ${year} have no record`,
};

export const statusText = {
  formatPresence: (placeName: string) => `At ${placeName}`,
  formatPresenceSince: (placeName: string, time: string, isYesterday: boolean) =>
    `At ${placeName} since ${time}${isYesterday ? ' yesterday' : ''}`,
  formatRecording: (placeCount: number) =>
    `Recording ${placeCount} ${placeCount === 1 ? 'place' : 'places'}`,
  awaitingArrival: 'Ready for your next arrival',
  notRecording: 'Not recording',
  paused: 'Arrivals are not being counted',
  noActivePlace: 'Make a place active in Places to start',
};
