import type { TestDevice } from './TestDevice';

/** Delays the requests of `device` whose path matches, and returns the function that releases them. */
export function holdRequests(device: TestDevice, pathPattern: RegExp): () => void {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  device.services.connectivity.interceptor = async ({ url }, forwardRequest) => {
    if (pathPattern.test(new URL(url).pathname)) {
      await released;
    }
    return forwardRequest();
  };
  return releaseRequests;
}
