import { getOverviewBounds } from '@/app/placeEditor/pickerBounds';

test.each([
  ['Honolulu', '-10:00', 21.3, -157.9],
  ['Buenos Aires', '-03:00', -34.6, -58.4],
  ['Vigo in summer', '+02:00', 42.2, -8.7],
  ['Delhi', '+05:30', 28.6, 77.2],
  ['Auckland in summer', '+13:00', -36.8, 174.8],
])('without places, the bounds contain %s', (_, utcOffset, latitude, longitude) => {
  const { southWest, northEast } = getOverviewBounds([], `2026-03-23T08:00:00.000${utcOffset}`);
  expect(latitude).toBeGreaterThan(southWest.latitude);
  expect(latitude).toBeLessThan(northEast.latitude);
  expect(longitude).toBeGreaterThan(southWest.longitude);
  expect(longitude).toBeLessThan(northEast.longitude);
});
