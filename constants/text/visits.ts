export const visitText = {
  ongoing: 'ongoing',
  allDay: 'all day',
  markedByHand: 'Marked by hand',
  flags: {
    shortStay: 'short stay',
    arrivalEstimated: 'arrival estimated',
    departureEstimated: 'departure estimated',
    expired: 'closed after 16 h',
  },
};
