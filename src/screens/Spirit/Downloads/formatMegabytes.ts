export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1e6).toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`;
}
