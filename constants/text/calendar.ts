function formatRemoval(placeName: string, automaticCount: number, isManual: boolean): string {
  if (automaticCount === 0) return `This removes the day you marked by hand for ${placeName}.`;
  const records = `${automaticCount} automatic ${automaticCount === 1 ? 'record' : 'records'}`;
  const manualMark = isManual ? ' and the day you marked by hand' : '';
  return `This removes ${records}${manualMark} for ${placeName}. The recorded times cannot be brought back.`;
}

export const calendarText = {
  today: 'Today',
  place: 'Place',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  chooseMonth: 'Choose a month',
  formatMonthAction: (monthName: string) => `${monthName}, choose a month`,
  formatShowYear: (year: number) => `Show ${year}`,
  hint: 'Tap a date to mark or unmark it.',
  unreadableHint: 'This month cannot be changed until its records can be read. Tap Fix above.',
  legend: { recorded: 'Recorded', manual: 'By hand', paused: 'Tracking paused' },
  dayStatus: {
    loading: 'loading',
    unreadable: 'cannot be read',
    empty: 'no record',
    recorded: 'recorded',
    manual: 'marked by hand',
    paused: 'tracking paused',
    today: 'today',
    future: 'in the future',
  },
  formatTotalCaption: (unitName: string, periodName: string) => `${unitName} in ${periodName}`,
  unknownTotal: 'Cannot be read',
  incompleteTotal: 'May be too low',
  formatUnmarkTitle: (dateName: string) => `Unmark ${dateName}?`,
  formatRemoval,
  unmark: 'Unmark',
  emptyTitle: 'No places yet',
  emptyMessage: 'Add a place to see your days there, and to mark any that were missed.',
};
