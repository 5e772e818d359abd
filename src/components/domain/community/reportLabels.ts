import type { ReportReason } from '@/store/api/generated';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  harassment: 'Harassment or hate',
  harmfulAdvice: 'Harmful advice',
  inappropriate: 'Explicit or inappropriate',
  other: 'Something else',
};
