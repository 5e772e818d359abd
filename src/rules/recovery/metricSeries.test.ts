import { listMetricSeries } from './metricSeries';

const TODAY = '2026-11-02';

test('charts 14 dates for each metric that has a reading', () => {
  const [series, ...otherSeries] = listMetricSeries([{ localDate: TODAY, sleepMin: 460 }], TODAY);

  expect(otherSeries).toEqual([]);
  expect(series.points.at(0)).toEqual({ localDate: '2026-10-20' });
  expect(series.points.at(-1)).toEqual({ localDate: TODAY, value: 460 });
});

test('leaves out HRV that was measured by an earlier method', () => {
  const days = [
    { localDate: '2026-11-01', hrvMs: 90, hrvMethod: 'sdnn', energy: { baselineHrvMs: 88 } },
    { localDate: TODAY, hrvMs: 50, hrvMethod: 'rmssd', energy: {} },
  ];

  const [{ points, baseline }] = listMetricSeries(days, TODAY);

  expect(points.slice(-2).map(({ value }) => value)).toEqual([undefined, 50]);
  expect(baseline).toBeUndefined();
});
