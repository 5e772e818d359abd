import type { Phone } from './Phone';

/** Answers every POST to `path` with a validation error, so that the sync rejects its record. */
export async function rejectRequests({ page }: Phone, path: string): Promise<void> {
  await page.route(`**${path}`, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 422, json: { status: 422, code: 'invalidRequest' } })
      : route.fallback(),
  );
}
