export const csvText = {
  formatFileName: (year: number) => `daymark-${year}.csv`,
  /** In column order. */
  headers: [
    'place',
    'address',
    'date',
    'arrival',
    'departure',
    'minutes',
    'source',
    'note',
    'counted',
  ] as const,
  formatDuplicateName: (name: string, ordinal: number) => `${name} (${ordinal})`,
  needsReview: 'worth checking',
  confirmed: 'checked and kept',
  notCounted: { days: 'day already counted', visits: 'overlaps a counted visit' },
  formatClockChange: (minutes: number) =>
    `clock went ${minutes > 0 ? 'forward' : 'back'} ${Math.abs(minutes)} min`,
};
