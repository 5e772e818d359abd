import { setTimeout as sleep } from 'node:timers/promises';

import { createProblemResponse } from '../responses';
import type { SeededRandom } from './SeededRandom';

const READ_FAULT_PCT = 8;
const WRITE_FAULT_PCT = 40;

type Fault = (forwardRequest: () => Promise<Response>, request: Request) => Promise<Response>;

function failRequest(): never {
  throw new TypeError('Network request failed');
}

/** Delivers a request and discards its response. */
const discardResponse = (forwardRequest: () => Promise<Response>) =>
  forwardRequest()
    .then((response) => response.arrayBuffer())
    .catch(() => undefined);

/** Injects faults between one device and the server. */
export class FaultyNetwork {
  isEnabled = false;
  private readonly expiredAuthorizations = new Set<string | null>();
  private readonly delayedRequests: (() => Promise<Response>)[] = [];

  private readonly faults: Record<string, Fault> = {
    lostRequest: async () => failRequest(),
    lostResponse: (forwardRequest) => discardResponse(forwardRequest).then(failRequest),
    duplicateRequest: async (forwardRequest) =>
      (await Promise.all([discardResponse(forwardRequest), forwardRequest()]))[1],
    lateRequest: async (forwardRequest) => {
      this.delayedRequests.push(forwardRequest);
      return this.random.drawBoolean(50) ? forwardRequest() : failRequest();
    },
    errorBeforeCommit: () => createProblemResponse(503, 'unavailable'),
    errorAfterCommit: async (forwardRequest) => {
      await discardResponse(forwardRequest);
      return new Response('Bad Gateway', { status: 502 });
    },
    expiredToken: (forwardRequest, request) => {
      this.expiredAuthorizations.add(request.headers.get('Authorization'));
      this.invalidateExpiredToken(request);
      return forwardRequest();
    },
    terminationInRequest: async (forwardRequest) => {
      const delivery = discardResponse(forwardRequest);
      await sleep(this.random.drawInteger(3));
      this.callbacks.terminateApp();
      return delivery.then(failRequest);
    },
  };

  constructor(
    private readonly random: SeededRandom,
    private readonly callbacks: { countFault(name: string): void; terminateApp(): void },
  ) {}

  readonly intercept = (request: Request, forwardRequest: () => Promise<Response>) => {
    this.invalidateExpiredToken(request);
    const faultPct = request.method === 'GET' ? READ_FAULT_PCT : WRITE_FAULT_PCT;
    if (!this.isEnabled || !this.random.drawBoolean(faultPct)) {
      return forwardRequest();
    }
    const [name, applyFault] = this.random.drawItem(Object.entries(this.faults));
    this.callbacks.countFault(name);
    return applyFault(forwardRequest, request);
  };

  async deliverDelayedRequests(): Promise<void> {
    await Promise.all(this.delayedRequests.splice(0).map(discardResponse));
  }

  /** The server answers an invalid token as it does an expired one. */
  private invalidateExpiredToken(request: Request): void {
    if (this.expiredAuthorizations.has(request.headers.get('Authorization'))) {
      request.headers.set('Authorization', 'Bearer expired');
    }
  }
}
