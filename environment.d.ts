declare namespace NodeJS {
  interface ProcessEnv {
    /** The server's address, inlined when the app is bundled. */
    EXPO_PUBLIC_API_URL?: string;
    CHROMIUM_PATH?: string;
    HTTP_ADDRESS?: string;
    RCT_METRO_PORT?: string;
    TEST_API_URL?: string;
    TEST_DATABASE_URL?: string;
  }
}

declare module '*.m4a' {
  const assetId: number;
  export default assetId;
}
