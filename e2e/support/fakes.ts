import type { BrowserMediaPicker } from '../../dev/browser/BrowserMediaPicker';
import type { FakeHeartRateSensors } from '../../dev/FakeHeartRateSensors';
import type { FakeLocalNotifications } from '../../dev/FakeLocalNotifications';
import type { FakeSharing } from '../../dev/FakeSharing';
import type { FakeWearables } from '../../dev/FakeWearables';
import type { InterruptibleSqlite } from '../../dev/InterruptibleSqlite';
import type { Phone } from './Phone';

interface Fakes {
  heartRateSensors: FakeHeartRateSensors;
  localNotifications: FakeLocalNotifications;
  mediaPicker: BrowserMediaPicker;
  sharing: FakeSharing;
  sqlite: InterruptibleSqlite;
  wearables: FakeWearables;
}

/** The dev entry's global, inside `page.evaluate`. */
declare const services: Fakes;

/** Sets fields of a fake until the app restarts. */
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

export function holdReads({ page }: Phone, pattern: string): Promise<void> {
  return page.evaluate((argument) => services.sqlite.holdReads(argument), pattern);
}

export function failReads({ page }: Phone): Promise<void> {
  return page.evaluate(() => services.sqlite.failReads());
}

export function restoreReads({ page }: Phone): Promise<void> {
  return page.evaluate(() => services.sqlite.restoreReads());
}

/** Reads keep failing until the press, so a sync that reads again cannot remove the Retry button first. */
export function restoreReadsOnNextPress({ page }: Phone): Promise<void> {
  return page.evaluate(() =>
    addEventListener('pointerdown', () => services.sqlite.restoreReads(), {
      once: true,
      capture: true,
    }),
  );
}

/** Like `restoreReadsOnNextPress`, but the reads that match `pattern` are then held. */
export function holdReadsOnNextPress({ page }: Phone, pattern: string): Promise<void> {
  return page.evaluate(
    (argument) =>
      addEventListener('pointerdown', () => services.sqlite.holdReads(argument), {
        once: true,
        capture: true,
      }),
    pattern,
  );
}

export function listSharedTexts({ page }: Phone): Promise<string[]> {
  return page.evaluate(() => services.sharing.sharedTexts);
}
