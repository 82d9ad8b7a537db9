import { buildSeriesPath, createValueScale, findBandIndex } from './geometry';

function createLayout(values) {
  return { left: 30, bandWidth: 300 / values.length, valueScale: createValueScale(values).range([100, 0]) };
}

function measureBars(values) {
  const barPaths = buildSeriesPath(values, createLayout(values)).split('Z').slice(0, -1);
  return barPaths.map((path) => {
    const [left, baseline, , , endY, , , , right] = path.match(/-?[\d.]+(e-\d+)?/g).map(Number);
    return { left, right, baseline, endY };
  });
}

test('draws negative values below the baseline, and nothing for zero', () => {
  expect(measureBars([300, 0, -100])).toMatchObject([
    { baseline: 75, endY: 0 },
    { baseline: 75, endY: 100 },
  ]);
  expect(measureBars([0, 0])).toEqual([]);
});

test.each([1, 366])('keeps %d bars apart, within the plot and selectable', (barCount) => {
  const values = Array(barCount).fill(5);
  const bars = measureBars(values);
  const edges = [30, ...bars.flatMap(({ left, right }) => [left, right]), 330];
  expect(edges).toEqual([...new Set(edges)].sort((a, b) => a - b));
  expect(bars.map(({ left }) => findBandIndex(left, createLayout(values), barCount))).toEqual([
    ...values.keys(),
  ]);
});
