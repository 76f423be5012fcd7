import {
  convertToKg,
  createWeightPlaceholder,
  formatHeight,
  formatWeight,
  formatWeightChange,
  resolveWeightPlaceholders,
} from './units';

it('shows 151 lb as 151.0 lb after storing it in kilograms', () => {
  expect(formatWeight(convertToKg(151, 'lb'), 'lb')).toBe('151.0 lb');
});

it('shows 182.5 cm as 6 ft 0 in', () => {
  expect(formatHeight(182.5, 'ft')).toBe('6 ft 0 in');
});

it.each([
  [-0.42, '−0.4 kg'],
  [0.42, '+0.4 kg'],
  [-0.01, '0.0 kg'],
])('formats a change of %d kg as "%s"', (changeKg, expected) => {
  expect(formatWeightChange(changeKg, 'kg')).toBe(expected);
});

it('resolves a stored weight placeholder in the current units', () => {
  expect(resolveWeightPlaceholders(`Down ${createWeightPlaceholder(-1)}.`, 'lb')).toBe('Down 2.2 lb.');
});
