import { createZonedTimestamp } from '@/domain/timeZone';

test.each([
  ['Europe/Copenhagen', '2026-03-29T01:59:59.999+01:00'],
  ['Europe/Copenhagen', '2026-03-29T03:00:00.000+02:00'],
  ['Europe/Copenhagen', '2026-10-25T02:30:00.000+01:00'],
  ['Europe/Copenhagen', '2027-01-01T00:00:30.000+01:00'],
  ['America/St_Johns', '2026-12-31T23:45:00.000-03:30'],
  ['Asia/Kathmandu', '2026-06-01T00:10:00.000+05:45'],
  ['UTC', '2026-06-01T12:00:00.000+00:00'],
])('createZonedTimestamp in %s gives %s', (timeZone, expectedTimestamp) => {
  expect(createZonedTimestamp(Date.parse(expectedTimestamp), timeZone)).toBe(expectedTimestamp);
});
