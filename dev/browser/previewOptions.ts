/** The query parameters of the browser preview, which take effect before the first screen. */
export interface PreviewOptions {
  /** The phone's text size, where 2 is 200%. */
  fontScale?: string;
  /** The pattern for `InterruptibleSqlite.holdReads`. */
  holdReads?: string;
}

export function readPreviewOptions(): PreviewOptions {
  return Object.fromEntries(new URLSearchParams(location.search));
}
