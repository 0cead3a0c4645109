import { validateLoadBudget } from './loadBudget';

const validateGoText = (text) => validateLoadBudget({ GO: text, Caution: '4', Stop: '0' }).GO;

test.each(['0', '50', ' 8 '])('%j is a valid loadBudget', (text) => {
  expect(validateGoText(text)).toBeNull();
});

test.each(['', '51', '-1', '2.5', 'many'])('%j is rejected with the range', (text) => {
  expect(validateGoText(text)).toEqual({ key: 'loadBudget.invalid', minimum: 0, maximum: 50 });
});
