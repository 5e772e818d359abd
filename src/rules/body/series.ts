import type { BodyMetricInput, LocalDate } from '@/store/api/generated';

import type { DisplayUnit, Measure } from './measures';

const DAY_MS = 86_400_000;
const TREND_TIME_CONSTANT_DAYS = 7;
const MAX_NEAREST_DISTANCE_DAYS = 7;

/** About one point for each unit of a phone's chart width. */
export const MAX_CHART_POINT_COUNT = 240;

const RANGE_DAY_COUNTS = { month: 30, quarter: 91, year: 365, all: Infinity };
export type ChartRange = keyof typeof RANGE_DAY_COUNTS;

/** One date's measurements, in the display unit. */
export interface SeriesPoint {
  date: LocalDate;
  /** Days since 1970-01-01. */
  x: number;
  /** The mean of the date's values. */
  y: number;
  valueCount: number;
  trend: number;
}

// An ISO date parses as UTC, so this is exact, and far cheaper per point than `getDayNumber`.
const toX = (date: LocalDate) => Date.parse(date) / DAY_MS;

/**
 * Returns one point per measured date, oldest first. The trend is an exponential moving average
 * weighted by elapsed time, so a measurement after a long gap outweighs the ones before it.
 */
export function buildSeries(
  metrics: readonly BodyMetricInput[],
  measure: Measure,
  unit: DisplayUnit,
): SeriesPoint[] {
  const valuesByDate = new Map<LocalDate, number[]>();
  for (const { date, [measure]: value } of metrics) {
    if (value !== undefined) {
      valuesByDate.set(date, [...(valuesByDate.get(date) ?? []), value / unit.factor]);
    }
  }

  const series: SeriesPoint[] = [];
  for (const [date, values] of [...valuesByDate].sort(([first], [second]) =>
    first < second ? -1 : 1,
  )) {
    const x = toX(date);
    const y = values.reduce((sum, value) => sum + value) / values.length;
    const previous = series.at(-1) ?? { x, trend: y };
    const decay = Math.exp((previous.x - x) / TREND_TIME_CONSTANT_DAYS);
    series.push({ date, x, y, valueCount: values.length, trend: y + (previous.trend - y) * decay });
  }
  return series;
}

/** Returns the points of `range`. A long series keeps its ends and the extremes of each bucket. */
export function selectChartPoints(
  series: readonly SeriesPoint[],
  range: ChartRange,
  today: LocalDate,
): SeriesPoint[] {
  const minX = toX(today) - RANGE_DAY_COUNTS[range];
  const points = series.filter(({ x }) => x >= minX);
  if (points.length <= MAX_CHART_POINT_COUNT) {
    return points;
  }
  const keptPoints = new Set([points[0], points.at(-1)]);
  const bucketSize = Math.ceil(points.length / (MAX_CHART_POINT_COUNT / 2 - 1));
  for (let index = 0; index < points.length; index += bucketSize) {
    const bucket = points
      .slice(index, index + bucketSize)
      .sort((first, second) => first.y - second.y);
    keptPoints.add(bucket[0]).add(bucket.at(-1));
  }
  return points.filter((point) => keptPoints.has(point));
}

/** Returns the point on `date`, or else the nearest one within a week. */
export function findNearestPoint(
  series: readonly SeriesPoint[],
  date: LocalDate,
): SeriesPoint | undefined {
  const x = toX(date);
  const getDistance = (point: SeriesPoint) => Math.abs(point.x - x);
  return series
    .filter((point) => getDistance(point) <= MAX_NEAREST_DISTANCE_DAYS)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
