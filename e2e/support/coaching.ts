import path from 'node:path';

import { createCoachedMember } from '@testing/coaching';

import type { Phone } from './Phone';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const SHORT_CLIP_PATH = path.join(SERVER_DIRECTORY, 'dev/seed/squat.mp4');
export const LONG_CLIP_PATH = path.join(SERVER_DIRECTORY, 'internal/media/testdata/61-seconds.mp4');

/** Starts a new member on `memberPhone` and their coach on `coachPhone`. */
export async function launchMemberAndCoach(memberPhone: Phone, coachPhone: Phone) {
  const accounts = await createCoachedMember();
  await Promise.all([memberPhone.launchAs(accounts.member), coachPhone.launchAs(accounts.coach)]);
  return accounts;
}

export const openCoaching = (phone: Phone) => phone.pressButton(/^Coaching /);

export const openDashboard = (phone: Phone) => phone.pressButton(/^Coach dashboard /);

export async function openConcierge(phone: Phone): Promise<void> {
  await openCoaching(phone);
  await phone.pressButton(/^Concierge /);
}

export async function sendMessage(phone: Phone, text: string): Promise<void> {
  await phone.fillField('Message', text);
  await phone.pressButton('Send');
}

/** Answers the open source sheet with a file. */
export async function chooseClip(phone: Phone, clipPath = SHORT_CLIP_PATH): Promise<void> {
  await phone.chooseFile('Choose from library', clipPath);
}

/** Goes from Coaching to a new video that is ready to send. */
export async function prepareVideo(phone: Phone): Promise<void> {
  await phone.pressButton('New video');
  await chooseClip(phone);
  await phone.fillField('Question (optional)', 'Is this deep enough?');
  await phone.pressButton('Choose exercise');
  await phone.fillField('Search exercises', 'back squat');
  await phone
    .getByRole('button', /^Back squat /i)
    .first()
    .click();
}
