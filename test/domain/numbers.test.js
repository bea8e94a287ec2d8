import { parseFuseRating, parsePricePence } from '../../src/domain/numbers';

test.each([
  ['19.99', 1999],
  ['1.15', 115],
  ['£1,250.50', 125050],
  ['4,5', 450],
  ['0', 0],
  ['1.999', null],
  ['-5', null],
  ['', null],
])('the price %p is %p pence', (text, expected) => {
  expect(parsePricePence(text)).toBe(expected);
});

test.each([
  ['13', 13],
  ['3.15 A', 3.15],
  ['5amps', 5],
  ['0', null],
  ['none', null],
])('the fuse rating %p is %p amps', (text, expected) => {
  expect(parseFuseRating(text)).toBe(expected);
});
