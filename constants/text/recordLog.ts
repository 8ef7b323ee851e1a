export const recordLogText = {
  title: 'Record log',
  paused: 'tracking paused',
  suspectedPause: 'tracking may have been paused',
  fillInDays: 'Fill in days',
  formatRecordName: (placeName: string, dateName: string, arrivalTime: string | null) =>
    `${placeName} on ${dateName}${arrivalTime ? ` at ${arrivalTime}` : ''}`,
  formatDeleteAction: (recordName: string) => `Delete record: ${recordName}`,
  deleteTitle: 'Delete this record?',
  formatDeleteMessage: (recordName: string) =>
    `The record for ${recordName} will no longer count. This cannot be undone.`,
  deleted: 'Record deleted',
  emptyTitle: 'No records yet',
  emptyMessage: 'Each arrival at one of your places appears here. You can also mark days by hand.',
  openCalendar: 'Open the calendar',
  unreadableTitle: 'Some records cannot be read',
  unreadableMessage: 'Nothing has been erased. Tap Fix above to try again.',
  showOlderRecords: 'Show older records',
};
