import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

async function openDisclosure(device) {
  await device.launch();
  await device.getButton('Get started').click();
}

test('the disclosure comes before any system prompt', async ({ device }) => {
  await device.launch();
  await expect(device.phone.getByRole('heading', { name: 'Daymark' })).toBeVisible();
  await auditScreen(device, 'intro-welcome');

  await device.getButton('Get started').click();
  await expect(
    device.getText(/uses your location to record .* when the app is closed/),
  ).toBeVisible();
  await auditScreen(device, 'intro-disclosure');
  await expect(device.phone.getByRole('dialog', { name: 'System prompt' })).toBeHidden();
});

test('"Always" leads to Places without a banner, and the intro does not return', async ({
  device,
}) => {
  await openDisclosure(device);
  await device.getButton('Continue').click();
  await device.answerPrompt('Allow While Using App');
  await device.answerPrompt('Change to Always Allow');
  await expect(device.getText(/would like to send you notifications/)).toBeVisible();
  await device.answerPrompt('Don’t Allow');
  await expect(device.getButton('Add your first place')).toBeVisible();
  await expect(device.getText(/location/i)).toBeHidden();

  await device.page.reload();
  await expect(device.getButton('Add your first place')).toBeVisible();
});

for (const { answers, expectedBanner } of [
  {
    answers: ['Allow While Using App', 'Keep Only While Using'],
    expectedBanner: 'Tracking is paused. Set location to “Always”.',
  },
  {
    answers: ['Don’t Allow'],
    expectedBanner: 'Location access is off. You can still mark days in the calendar.',
  },
]) {
  test(`"${answers.at(-1)}" leads to Places with a banner`, async ({ device }) => {
    await openDisclosure(device);
    await device.getButton('Continue').click();
    for (const answer of answers) await device.answerPrompt(answer);
    await expect(device.getButton('Add your first place')).toBeVisible();
    await expect(device.getText(expectedBanner)).toBeVisible();
  });
}

test('declining leads to Places without a system prompt', async ({ device }) => {
  await openDisclosure(device);
  await device.getButton('Not now').click();
  await expect(device.getButton('Add your first place')).toBeVisible();
  await expect(device.getText('Allow location so Daymark can record your days.')).toBeVisible();
  await auditScreen(device, 'places-empty');
});

test('a double tap on "Get started" does not answer the disclosure', async ({ device }) => {
  await device.launch();
  await device.getButton('Get started').dblclick({ delay: 50 });
  await expect(device.getButton('Continue')).toBeEnabled();
  await expect(device.phone.getByRole('dialog', { name: 'System prompt' })).toBeHidden();
});

test('a failed save is shown and can be retried', async ({ device, expectedErrors }) => {
  expectedErrors.push(/Simulated write failure/);
  await openDisclosure(device);
  await device.selectOption('Storage', 'Writes fail');
  await device.getButton('Not now').click();
  await expect(device.getText(/That could not be saved/)).toBeVisible();

  await device.selectOption('Storage', 'Working');
  await device.getButton('Not now').click();
  await expect(device.getButton('Add your first place')).toBeVisible();
});
