import { expect, fillField, tapButton } from './app';
import { tapCanvas } from './canvas';

/** Taps start and end, which must be in view, enters their distance and accepts each end. */
export async function enterSpan(page, { start, end, distance }) {
  await tapCanvas(page, start);
  await tapCanvas(page, end);
  await fillField(page, 'Distance', distance);
  for (const name of ['Check the ends', 'Check the other end']) {
    if (await page.getByRole('button', { name }).isVisible()) await tapButton(page, name);
  }
}

/** On the Calibrate screen of a vector PDF sheet, sets the scale from two points and leaves. */
export async function calibrateByTwoPoints(page, span) {
  await page.getByRole('radio', { name: 'Two points' }).tap();
  await enterSpan(page, span);
  await tapButton(page, 'Set scale');
  await expect(page.getByRole('textbox', { name: 'Distance' })).toHaveCount(0);
}
