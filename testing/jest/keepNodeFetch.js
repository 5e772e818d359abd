// Runs before the Expo preset replaces the global fetch with a stub.
globalThis.nodeFetch = fetch;
