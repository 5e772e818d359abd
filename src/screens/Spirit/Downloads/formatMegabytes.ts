import { formatQuantity } from '@/rules/format';

export function formatMegabytes(sizeBytes: number): string {
  const sizeMb = (sizeBytes / 1e6).toLocaleString(undefined, { maximumFractionDigits: 1 });
  return formatQuantity(sizeMb, 'MB');
}
