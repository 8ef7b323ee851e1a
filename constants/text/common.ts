const UNIT_NAMES = { days: ['day', 'days'], visits: ['visit', 'visits'] } as const;

type Unit = keyof typeof UNIT_NAMES;

const formatUnit = (count: number, unit: Unit) => UNIT_NAMES[unit][count === 1 ? 0 : 1];

export const commonText = {
  appName: 'Daymark',
  tabs: { Overview: 'Overview', Calendar: 'Calendar', Map: 'Map', Places: 'Places', Info: 'Info' },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  tryAgain: 'Try again',
  loading: 'Loading',
  discardTitle: 'Discard your changes?',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  addFirstPlace: 'Add your first place',
  saveFailed: 'That could not be saved. Check that your phone has free space, then try again.',
  actionFailed: 'That did not work. Please try again.',
  radius: 'Radius',
  formatRadius: (radiusM: number) => `${radiusM} m`,
  formatUnit,
  formatCount: (count: number, unit: Unit) => `${count} ${formatUnit(count, unit)}`,
  formatDuration: (hours: number, minutes: number) => `${hours} h ${minutes} m`,
  formatPlaceName: ({ name, active }: { name: string; active: boolean }) =>
    active ? name : `${name} (inactive)`,
};
