import { randomUUID } from 'node:crypto';

export const HOME = { name: 'Home', address: 'Birkevej 7', latitude: 55.6895, longitude: 12.5655 };
export const POOL = {
  name: 'Pool',
  address: 'Parkvej 3',
  latitude: 55.6935,
  longitude: 12.5845,
  mode: 'visits',
};

/** An automatic visit in Copenhagen's winter time. */
export function createVisit(
  place,
  localDate,
  { arrival = '08:00', departure = '16:00', ...changes } = {},
) {
  return {
    id: randomUUID(),
    placeId: place.id,
    localDate,
    arrivedAt: `${localDate}T${arrival}:00.000+01:00`,
    leftAt: `${localDate}T${departure}:00.000+01:00`,
    source: 'auto',
    arrivalEstimated: false,
    departureEstimated: false,
    confirmed: false,
    updatedAt: `${localDate}T00:00:00.000Z`,
    deleted: false,
    ...changes,
  };
}

/** Opens Overview with `drafts` saved as places and the visits that `createVisits` returns. */
export async function openOverview(device, drafts, createVisits = () => [], launchOptions = {}) {
  const places = await device.launchWithPlaces(drafts, launchOptions);
  await device.page.evaluate(
    (visits) =>
      window.daymark.services.store.transact((transaction) =>
        visits.forEach((visit) => transaction.putVisit(visit)),
      ),
    createVisits(...places),
  );
  await device.openTab('Overview');
  return places;
}

export async function openSampleOverview(device, sampleLabel = 'Load sample years') {
  await device.launchWithPlaces();
  await device.simulate(sampleLabel);
  await device.openTab('Overview');
}

export const getCard = (device, name) => device.phone.getByRole('group', { name, exact: true });

/** `total` is the start of the accessible name: "207 days in 2026". */
export const getTotal = (device, placeName, total) =>
  getCard(device, placeName).getByRole('button', { name: new RegExp(`^${total}`) });

export const getYearPicker = (device) => device.phone.getByRole('combobox', { name: 'Year' });

/** Restarts with January 2026 unreadable, and one readable day in March. */
export async function openIncompleteOverview(device) {
  const [office] = await openOverview(device, [{ name: 'Office' }, POOL], (place) =>
    Array.from({ length: 10 }, (_, dayIndex) => createVisit(place, `2026-01-1${dayIndex}`)),
  );
  await device.page.evaluate(
    (placeId) => window.daymark.services.visits.markDate(placeId, '2026-03-02'),
    office.id,
  );
  await device.selectOption('Storage', 'Month reads fail');
  await device.page.reload();
}
