import type { Connectivity } from '@/services/connectivity';

import { nodeFetch } from './testMember';

/** Answers a request in place of the server, or passes it on with `forwardRequest`. */
type Interceptor = (request: Request, forwardRequest: () => Promise<Response>) => Promise<Response>;

/** The phone's connection to the real test server. */
export class FakeNetwork implements Connectivity {
  interceptor: Interceptor | null = null;
  private isOffline = false;
  private readonly listeners = new Set<(isOffline: boolean) => void>();

  readonly fetch: typeof fetch = async (input, init) => {
    if (this.isOffline) {
      throw new TypeError('Network request failed');
    }
    const request = new Request(input, init);
    const forwardRequest = () => nodeFetch(request.clone());
    return this.interceptor ? this.interceptor(request, forwardRequest) : forwardRequest();
  };

  subscribe(listener: (isOffline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOffline);
    return () => void this.listeners.delete(listener);
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    this.listeners.forEach((listener) => listener(isOffline));
  }
}
