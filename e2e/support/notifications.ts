import type { TestMember } from '@testing/testMember';

import type { NotificationData } from '@/services/notificationTaps';

import type { FakePush } from '../../dev/FakePush';
import { createNamedMember } from './community';
import type { Phone } from './Phone';
import { saveBenchWorkout } from './training';

declare const services: { push: FakePush };

/** Starts the app and waits until the server holds its device token. */
export async function launchWithDeviceToken(phone: Phone, member: TestMember) {
  await Promise.all([phone.page.waitForResponse('**/device-token'), phone.launchAs(member)]);
}

export async function listPushes({ page }: Phone, member: TestMember) {
  const { token } = await page.evaluate(() => services.push.deviceToken);
  return member.sendRequest<{ title: string; data: NotificationData }[]>(
    'GET',
    `/dev/pushes?token=${token}`,
  );
}

export async function createMemberWithWorkouts(workoutCount: number) {
  const member = await createNamedMember('Ada Osei');
  for (let ageDays = workoutCount + 1; ageDays > 1; ageDays--) {
    await saveBenchWorkout(member, { ageDays, weightKg: 60 });
  }
  return member;
}
