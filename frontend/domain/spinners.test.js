import {
  getLabelLayout,
  getSliceAngle,
  getSpinRotation,
  normalizeSpinner,
  pickOptionIndex,
  validateSpinner,
} from './spinners';

const OPTION_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

function buildOptions(optionCount) {
  return Array.from({ length: optionCount }, (_, index) => `Room ${index}`);
}

function validateOptions(options) {
  return validateSpinner({ name: 'Dinner', options });
}

test.each([
  [0, { key: 'spinner.tooFew', count: 2, limit: 2 }],
  [1, { key: 'spinner.tooFew', count: 1, limit: 2 }],
  [2, null],
  [12, null],
  [13, { key: 'spinner.tooMany', count: 1, limit: 12 }],
])('%d options give the error %j', (optionCount, expectedError) => {
  expect(validateOptions(buildOptions(optionCount)).optionCount).toEqual(expectedError);
});

test('a blank option does not count', () => {
  expect(validateOptions(['Soup', ' \t']).optionCount.key).toBe('spinner.tooFew');
});

test('an option over 100 characters has its own error', () => {
  const errors = validateOptions(['x'.repeat(100), 'x'.repeat(101)]);

  expect(errors).toMatchObject({ 'option:0': null, 'option:1': { key: 'validation.tooLong', count: 1 } });
});

test('saving trims options and drops blank ones', () => {
  expect(normalizeSpinner({ name: 'Dinner', options: [' Soup ', '', 'Toast'] }).options).toEqual([
    'Soup',
    'Toast',
  ]);
});

test.each([
  ['Soup', 'Soup'],
  ['Eggs', null],
])('the last result %s becomes %s with the options Soup and Toast', (lastResult, expectedResult) => {
  const spinner = normalizeSpinner({ name: 'Dinner', options: ['Soup', 'Toast'], lastResult });

  expect(spinner.lastResult).toBe(expectedResult);
});

test.each(OPTION_COUNTS)(
  'evenly spaced random values pick each of %d options equally often',
  (optionCount) => {
    const sampleCount = 100 * optionCount;
    const pickCounts = Array(optionCount).fill(0);

    for (let index = 0; index < sampleCount; index++) {
      pickCounts[pickOptionIndex(optionCount, (index + 0.5) / sampleCount)]++;
    }

    expect(pickCounts).toEqual(Array(optionCount).fill(100));
  },
);

test.each(OPTION_COUNTS)('the largest random value picks the last of %d options', (optionCount) => {
  expect(pickOptionIndex(optionCount, 1 - Number.EPSILON / 2)).toBe(optionCount - 1);
});

test.each(OPTION_COUNTS)('successive spins stop with each of %d options under the pointer', (optionCount) => {
  let rotation = 0;
  for (let optionIndex = 0; optionIndex < optionCount; optionIndex++) {
    rotation = getSpinRotation(rotation, optionIndex, optionCount);

    const turnCount = (rotation + getSliceAngle(optionIndex, optionCount)) / 360;
    expect(turnCount).toBeCloseTo(Math.round(turnCount));
  }
});

test('the wheel still turns when the same option is picked again', () => {
  const firstRotation = getSpinRotation(0, 2, 6);

  expect(getSpinRotation(firstRotation, 2, 6) - firstRotation).toBeGreaterThanOrEqual(3 * 360);
});

test.each([
  ['upright', ['Noodles', 'Beans on toast']],
  ['radial', ['Noodles', 'Cheesecakes']],
  ['radial', buildOptions(7)],
  ['numbered', ['Noodles', 'Whatever is left in the freezer']],
])('the label layout is %s for %j', (expectedLayout, options) => {
  expect(getLabelLayout(options)).toBe(expectedLayout);
});
