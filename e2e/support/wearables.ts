import type { FakeHeartRateSensors } from '../../dev/FakeHeartRateSensors';
import type { FakeWearables } from '../../dev/FakeWearables';
import { expect } from './fixtures';
import type { Phone } from './Phone';

interface Fakes {
  heartRateSensors: FakeHeartRateSensors;
  wearables: FakeWearables;
}

/** The dev entry's global, inside `page.evaluate`. */
declare const services: Fakes;

/** Sets fields of a stand-in until the app restarts. */
export async function configureFake<Name extends keyof Fakes>(
  { page }: Phone,
  name: Name,
  fields: Partial<Fakes[Name]>,
): Promise<void> {
  const change: { name: keyof Fakes; fields: object } = { name, fields };
  await page.evaluate(
    (argument) => void Object.assign(services[argument.name], argument.fields),
    change,
  );
}

export async function writeHealthReadings(
  { page }: Phone,
  readings: Parameters<FakeWearables['writeReadings']>[0],
): Promise<void> {
  await page.evaluate((argument) => services.wearables.writeReadings(argument), readings);
}

export function pressEnergyCard(phone: Phone): Promise<void> {
  return phone.pressButton(/^Today’s energy/);
}

/** Opens the heart-rate screen from Today, for a member without recovery data. */
export async function openHeartRate(phone: Phone): Promise<void> {
  await pressEnergyCard(phone);
  await phone.pressButton(/Live heart rate/);
  await expect(phone.getByRole('heading', 'Heart rate')).toBeVisible();
}
