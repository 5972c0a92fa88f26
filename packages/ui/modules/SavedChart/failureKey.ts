import type { ChartFailure } from '@core/services/charts/chart';

/** The text key of a failure's few words. */
export function failureKey({ mayHaveWritten, needsUser }: ChartFailure) {
  if (mayHaveWritten) return 'charts.status.mayHaveWritten';
  return needsUser ? 'charts.status.waiting' : 'charts.status.failed';
}
