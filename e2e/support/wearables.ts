import { expect } from './fixtures';
import type { Phone } from './Phone';

/** Waits for the card's reading, which decides the screen that it opens. */
export function pressEnergyCard(phone: Phone): Promise<void> {
  return phone.pressButton(/^Today’s energy \S/);
}

/** Opens the heart-rate screen from Today, for a member without recovery data. */
export async function openHeartRate(phone: Phone): Promise<void> {
  await pressEnergyCard(phone);
  await phone.pressButton(/Live heart rate/);
  await expect(phone.getByRole('heading', 'Heart rate')).toBeVisible();
}
