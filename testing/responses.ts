import type { ProblemCode } from '@/store/api/generated';

/** A problem as the server would answer it, for a `FakeNetwork` interceptor. */
export async function createProblemResponse(status: number, code: ProblemCode): Promise<Response> {
  return new Response(JSON.stringify({ title: code, detail: code, status, code }), { status });
}
