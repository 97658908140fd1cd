import { expect, fillField, tapButton } from './app';
import { tapCanvas } from './canvas';

/** Taps start and end, which must be in view, and enters the distance between them. */
export async function enterSpan(page, { start, end, distance }) {
  await tapCanvas(page, start);
  await tapCanvas(page, end);
  await fillField(page, 'Distance', distance);
}

/** On the Calibrate screen of a vector PDF sheet, sets the scale from two points and leaves. */
export async function calibrateByTwoPoints(page, span) {
  await page.getByRole('radio', { name: 'Two points' }).tap();
  await enterSpan(page, span);
  await tapButton(page, 'Set scale');
  await expect(page.getByRole('textbox', { name: 'Distance' })).toHaveCount(0);
}
