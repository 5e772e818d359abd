import { getDisplayUnit } from './measures';
import { buildSeries, findNearestPoint, MAX_CHART_POINT_COUNT, selectChartPoints } from './series';
import { createDailyWeights } from './testing/fixtures';

const TODAY = '2027-01-31';

const buildWeightSeries = (metrics) =>
  buildSeries(metrics, 'weightKg', getDisplayUnit('weightKg', 'kg'));
const createSeries = (...entries) =>
  buildWeightSeries(entries.map(([date, weightKg]) => ({ date, weightKg })));

test('a series runs oldest first and skips dates without the measure', () => {
  const series = createSeries(['2027-01-03', 80], ['2027-01-02', undefined], ['2027-01-01', 81]);

  expect(series.map(({ y }) => y)).toEqual([81, 80]);
});

test('several values on one date are averaged', () => {
  expect(createSeries([TODAY, 80], [TODAY, 81])).toMatchObject([{ y: 80.5, valueCount: 2 }]);
});

test('one outlier moves the trend only slightly', () => {
  expect(createSeries(['2027-01-01', 80], ['2027-01-02', 82])[1].trend).toBeCloseTo(80.27);
});

test('the trend restarts after a long gap', () => {
  expect(createSeries(['2026-01-01', 90], ['2027-01-01', 80])[1].trend).toBeCloseTo(80);
});

test('a month reaches 30 days back', () => {
  const series = createSeries(['2026-12-31', 82], ['2027-01-01', 81], [TODAY, 80]);

  expect(selectChartPoints(series, 'month', TODAY).map(({ y }) => y)).toEqual([81, 80]);
});

test('2,000 points are reduced without losing the ends or the extremes', () => {
  const metrics = createDailyWeights(2_000, TODAY);
  metrics[777].weightKg = 120;
  metrics[1_234].weightKg = 50;
  const series = buildWeightSeries(metrics);

  const points = selectChartPoints(series, 'all', TODAY);

  expect(points.length).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
  expect([points[0], points.at(-1)]).toEqual([series[0], series.at(-1)]);
  expect(points.map(({ y }) => y)).toEqual(expect.arrayContaining([50, 120]));
});

test.each([
  ['2027-01-10', 80],
  ['2027-01-03', 81],
  ['2027-01-17', 80],
  ['2027-01-18', undefined],
])('the weight nearest to %s is %s', (date, expected) => {
  const series = createSeries(['2027-01-01', 81], ['2027-01-10', 80]);

  expect(findNearestPoint(series, date)?.y).toBe(expected);
});
