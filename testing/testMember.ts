import type { AuthSession, Role, Tier, UserPatch } from '@/store/api/generated';

import accounts from '../dev/accounts.json';

export interface MemberOptions {
  tier?: Tier;
  role?: Role;
  /** The coach of an elite member, who otherwise gets a new coach of their own. */
  coachId?: string;
  /** Days since sign-up. */
  ageDays?: number;
  profile?: UserPatch;
}

export interface TestMember extends AuthSession {
  password: string;
  /** Calls the API as this member, as another of their devices would. It throws unless 2xx. */
  sendRequest<Body>(method: string, path: string, body?: object): Promise<Body>;
}

/** Node's own fetch. The Expo presets replace the global one, so their environment keeps a copy. */
export const nodeFetch = (globalThis as { nodeFetch?: typeof fetch }).nodeFetch ?? fetch;

export function getApiUrl(): string {
  const apiUrl = process.env.TEST_API_URL;
  if (!apiUrl) {
    throw new Error('TEST_API_URL is not set; call startApiServer first');
  }
  return apiUrl;
}

/** Creates an onboarded member without any history. */
export async function createTestMember(options: MemberOptions = {}): Promise<TestMember> {
  const session = await sendJson<Omit<TestMember, 'sendRequest'>>('POST', '/dev/members', options);
  return {
    ...session,
    sendRequest: (method, path, body) => sendJson(method, path, body, session.accessToken),
  };
}

/** Signs `member` in again, as on another device. */
export function createSession({ user, password }: TestMember): Promise<AuthSession> {
  return sendJson('POST', '/auth/session', { email: user.email, password });
}

export async function readMailedCode(email: string): Promise<string> {
  const mail = await sendJson<{ body: string }>('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
  return /\d{6}/.exec(mail.body)?.[0] ?? '';
}

async function sendJson<Body>(method: string, path: string, body?: object, accessToken = '') {
  const response = await nodeFetch(getApiUrl() + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null') as Body;
}

/** Signs in as a member of dev/accounts.json. Tests share these, so they only read their history. */
export async function signInSeededMember(key: string): Promise<AuthSession> {
  const account = accounts.find((candidate) => candidate.key === key);
  return sendJson('POST', '/auth/session', { email: account?.email, password: account?.password });
}
