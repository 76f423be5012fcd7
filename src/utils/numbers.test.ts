import { parseDecimal } from './numbers';

it.each(['93,5', '93.5', ' 93.5 '])('parses "%s" as 93.5', (text) => {
  expect(parseDecimal(text)).toBe(93.5);
});

it.each(['65,5,1', '', 'abc', '-70', '7e1', '70 5'])('returns NaN for "%s"', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});
