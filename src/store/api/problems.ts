import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import type { Problem, ProblemCode } from './generated';

/** The error of a query that could not read SQLite. */
export interface LocalReadError {
  status: 'LOCAL_READ_ERROR';
}

const FALLBACK_MESSAGE = 'Something went wrong. Try again in a moment.';

const PROBLEM_MESSAGES: Partial<Record<ProblemCode, string>> = {
  invalidRequest: 'Part of this could not be accepted. Check it and try again.',
  invalidCredentials: 'That email and password don’t match.',
  invalidCode: 'That code is wrong or has expired.',
  unauthenticated: 'Sign in again to continue.',
  forbidden: 'Your account doesn’t have access to this.',
  tierRequired: 'This isn’t part of your plan.',
  purchasesClosed: 'Purchases are not open yet.',
  notFound: 'This is no longer available.',
  recordDeleted: 'This was deleted on another device.',
  dateOutOfRange: 'Its date is out of range. Check your phone’s clock.',
  bodyTooLarge: 'This is too large to send.',
  fileTooLarge: 'This file is too large. Photos can be up to 10 MB, and videos up to 100 MB.',
  unsupportedMediaType: 'This kind of file can’t be used. Choose a JPEG, PNG, MP4 or MOV.',
  mediaTypeMismatch: 'This file isn’t the kind that its name says. Choose another.',
  mediaCorrupt: 'This file is damaged or incomplete. Choose another.',
  tooManyPixels: 'This photo is over 25 megapixels. Choose a smaller one.',
  videoTooLong: 'This video is over 60 seconds. Trim it and try again.',
  authorizationFailed: 'That connection didn’t complete. Try connecting again.',
  guidelinesNotAccepted: 'Agree to the community guidelines first.',
  roleRequired: 'Your account’s role doesn’t allow this.',
  teamCodeNotFound: 'No challenge has that code. Check it with your team admin.',
  challengeEnded: 'That challenge has ended. Ask your team admin about the next one.',
  endBeforeStart: 'The end date can’t be before the start date.',
  incorrectPassword: 'That password isn’t right.',
  unrecognizedFile: 'It isn’t a CSV export from Strong, Hevy or FitNotes.',
  unsupportedEncoding: 'Its text isn’t in UTF-8. Save it as CSV UTF-8, or use the original export.',
  rateLimited: 'That was a lot of attempts. Wait a while and try again.',
  unavailable: 'Tercet is unavailable just now. Try again in a moment.',
};

function isRequestError(error: unknown): error is FetchBaseQueryError | LocalReadError {
  return typeof error === 'object' && error !== null && 'status' in error;
}

/** Returns the problem that our server answered, and nothing for any other failure. */
export function getProblem(error: unknown): Problem | undefined {
  const body = isRequestError(error) && 'data' in error ? error.data : undefined;
  const isProblem = typeof body === 'object' && body !== null && 'code' in body && 'status' in body;
  return isProblem ? (body as Problem) : undefined;
}

/** Returns the problem when repeating the request cannot help. */
export function getRejection(error: unknown): Problem | undefined {
  const problem = getProblem(error);
  return problem && problem.status < 500 && ![401, 408, 429].includes(problem.status)
    ? problem
    : undefined;
}

export function isNetworkError(error: unknown): boolean {
  return (
    isRequestError(error) && (error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR')
  );
}

export function isLocalReadError(error: unknown): boolean {
  return isRequestError(error) && error.status === 'LOCAL_READ_ERROR';
}

export function describeProblem(problem: Problem): string {
  return PROBLEM_MESSAGES[problem.code] ?? FALLBACK_MESSAGE;
}

/** Says what went wrong in the member's words. */
export function describeError(error: unknown): string {
  if (isNetworkError(error)) {
    return 'You’re offline, or Tercet can’t be reached. Check your connection.';
  }
  if (isLocalReadError(error)) {
    return 'Tercet couldn’t read this from your phone’s storage.';
  }
  const problem = getProblem(error);
  return problem ? describeProblem(problem) : FALLBACK_MESSAGE;
}
