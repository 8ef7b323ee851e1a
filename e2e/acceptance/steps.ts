import { expect } from '@playwright/test';

import { getTotal } from '../support/overview';

export const getNotification = ({ phone }) => phone.getByRole('status', { name: 'Notification' });

/** `dateName` is as in "10 March 2026". */
export const getDay = ({ phone }, dateName) =>
  phone.getByRole('button', { name: `, ${dateName},` });

export async function completeIntro(device) {
  await device.getButton('Get started').click();
  await device.getButton('Continue').click();
  for (const answer of ['Allow While Using App', 'Change to Always Allow', 'Allow']) {
    await device.answerPrompt(answer);
  }
}

export async function expectTotal(device, placeName, total) {
  await device.openTab('Overview');
  await expect(getTotal(device, placeName, total)).toBeVisible();
}

export async function expectLogTexts(device, ...texts) {
  await device.openTab('Info');
  await device.getButton('Record log').click();
  for (const text of texts) await expect(device.getText(text)).toBeVisible();
  await device.getButton('Back').click();
}
