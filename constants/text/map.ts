export const mapText = {
  title: 'Map',
  unavailableTitle: 'Map unavailable',
  unavailableMessage: 'This version of Daymark cannot show a map. Recording works without it.',
  emptyTitle: 'Nothing on the map yet',
  emptyMessage: 'Each place you add appears here, with the circle in which you count as arrived.',
  choosePlace: 'Choose a place',
  showAllPlaces: 'Show all places',
  moveHere: 'Move here',
  cancelMove: 'Cancel move',
  moveHint: 'Tap the new spot, or hold and drag the pin.',
  formatSaved: (placeName: string) => `${placeName} saved`,
  formatDiscardMessage: (placeName: string) => `Your changes to “${placeName}” are not saved.`,
};
