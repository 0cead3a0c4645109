import { computeCapacity, computeStrain, computeZone } from './zone';

test.each([
  [[0.49, 0.49], 'GO'],
  [[0.5], 'Caution'],
  [[0.74], 'Caution'],
  [[0.5, 0.5], 'Caution'],
  [[0.75], 'Stop'],
  [[0.5, 0.6], 'Stop'],
  [[0.5, 0.5, 0.5], 'Stop'],
])('scores %j give %s', (scores, expectedZone) => {
  expect(computeZone(scores.map((score) => ({ score, stopThreshold: 0.75 })))).toBe(expectedZone);
});

test('a dimension’s own stopThreshold applies', () => {
  expect(computeZone([{ score: 0.9, stopThreshold: 1 }])).toBe('Caution');
});

test.each([
  [{ caution: 6, stop: 4 }, [0, 0.5, 1]],
  [{ caution: 4, stop: 6 }, [1, 1, 0.5]],
])('thresholds %j give strains %j for 6.5, 6 and 4', (thresholds, expectedStrains) => {
  expect([6.5, 6, 4].map((value) => computeStrain(value, thresholds))).toEqual(expectedStrains);
});

test('capacity is the rounded complement of the mean score', () => {
  expect(computeCapacity({ dimensionScores: { physical: 0.5, mental: 0, social: 0 } })).toBe(83);
});

test('a check-in without scores has no capacity', () => {
  expect(computeCapacity({ dimensionScores: {} })).toBeNull();
});
