import { createVisit, getCard, getTotal, openOverview, POOL } from './support/overview';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const SHORT_STAY = { departure: '08:03' };
const SHORT_STAY_DATE = /6 January 2026/;
const ESTIMATED_DATE = /3 February 2026/;

const getAction = (device, date, name) => getCard(device, date).getByRole('button', { name });

/** Office has four days in 2026, two of them doubtful. */
async function openReviewDays(device) {
  const places = await openOverview(device, [{ name: 'Office' }, POOL], (office, pool) => [
    createVisit(office, '2026-02-03', { arrivalEstimated: true }),
    createVisit(office, '2025-12-01', SHORT_STAY),
    createVisit(office, '2026-01-05'),
    createVisit(office, '2026-01-06', SHORT_STAY),
    createVisit(office, '2026-01-07', SHORT_STAY),
    createVisit(office, '2026-01-07', { arrival: '09:00' }),
    createVisit(pool, '2026-01-08', SHORT_STAY),
  ]);
  await expect(device.getButton('1 day is worth checking')).toBeVisible();
  await device.getButton('2 of these days are worth checking').click();
  return places;
}

test('lists the doubtful days of one place and year, each with its reason', async ({ device }) => {
  await openReviewDays(device);
  await expect(device.phone.getByRole('group').getByRole('heading')).toHaveText([
    SHORT_STAY_DATE,
    ESTIMATED_DATE,
  ]);
  await expect(getCard(device, SHORT_STAY_DATE)).toContainText('08:00 – 08:03');
  await expect(getCard(device, SHORT_STAY_DATE)).toContainText('A stay of under 5 minutes');
  await expect(getCard(device, ESTIMATED_DATE)).toContainText('did not see you arrive');
  await auditScreen(device, 'review-days');
});

test('Keep preserves the total, Remove lowers it, and both survive a restart', async ({
  device,
}) => {
  await openReviewDays(device);
  await getAction(device, SHORT_STAY_DATE, 'Keep').click();
  await expect(getCard(device, SHORT_STAY_DATE)).toContainText('Kept');
  await expect(device.getText('4 days in 2026')).toBeVisible();
  await auditScreen(device, 'review-days-kept');

  await getAction(device, ESTIMATED_DATE, 'Remove').click();
  await expect(device.phone.getByRole('dialog')).toContainText('deletes the automatic record');
  await auditScreen(device, 'review-days-remove');
  await device.getButton('Remove').click();
  await expect(device.getText('Office has 3 days in 2026.')).toBeVisible();
  await auditScreen(device, 'review-days-empty');

  await device.getButton('Back to Overview').click();
  await expect(getTotal(device, 'Office', '3 days in 2026')).toBeVisible();
  await device.page.reload();
  await expect(getTotal(device, 'Office', '3 days in 2026')).toBeVisible();
  await expect(getCard(device, 'Office')).not.toContainText('worth checking');
});

test('a removal takes effect only when it is confirmed', async ({ device }) => {
  await openReviewDays(device);
  await getAction(device, SHORT_STAY_DATE, 'Remove').click();
  await device.getButton('Cancel').click();
  await expect(device.getText('4 days in 2026')).toBeVisible();

  await getAction(device, SHORT_STAY_DATE, 'Remove').click();
  await device.getButton('Remove').click();
  await expect(getCard(device, SHORT_STAY_DATE)).toContainText('Removed');
  await expect(device.getText('3 days in 2026')).toBeVisible();
});

test('a double tap on Keep confirms one day', async ({ device }) => {
  await openReviewDays(device);
  await getAction(device, SHORT_STAY_DATE, 'Keep').dblclick({ delay: 150 });
  await device.getButton('Back').click();
  await expect(device.getButton('1 of these days is worth checking')).toBeVisible();
});

test('a failed save is reported, and the day can be kept afterwards', async ({
  device,
  expectedErrors,
}) => {
  expectedErrors.push(/Simulated write failure/);
  await openReviewDays(device);
  await device.selectOption('Storage', 'Writes fail');
  await getAction(device, SHORT_STAY_DATE, 'Keep').click();
  await expect(device.getText(/could not be saved/)).toBeVisible();

  await device.selectOption('Storage', 'Working');
  await getAction(device, SHORT_STAY_DATE, 'Keep').click();
  await expect(getCard(device, SHORT_STAY_DATE)).toContainText('Kept');
});

test('a place deleted while the screen is open leaves a way back', async ({ device }) => {
  const [office] = await openReviewDays(device);
  await device.page.evaluate((id) => window.daymark.services.places.deletePlace(id), office.id);
  await expect(device.getText('This place has been deleted.')).toBeVisible();
  await device.getButton('Back to Overview').click();
  await expect(getTotal(device, 'Pool', '1 visit in 2026')).toBeVisible();
});
