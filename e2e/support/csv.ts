import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { parse } from 'papaparse';

export async function downloadCsv(device) {
  await device.getButton('Export').click();
  const shareSheet = device.phone.getByRole('dialog', { name: 'Share sheet' });
  const [download] = await Promise.all([
    device.page.waitForEvent('download'),
    shareSheet.getByRole('link', { name: 'Save to Files' }).click(),
  ]);
  const content = await readFile(await download.path(), 'utf8');
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  const { data: rows, errors } = parse(content, { header: true });
  expect(errors).toEqual([]);
  return { fileName: download.suggestedFilename(), content, rows };
}

export const sumCounted = (rows, placeName) =>
  rows
    .filter(({ place }) => place === placeName)
    .reduce((sum, row) => sum + Number(row.counted), 0);
