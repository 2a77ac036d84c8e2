import * as fc from 'fast-check';

import {
  CURRENCIES,
  formatMoney,
  formatPrice,
  fromMinorUnits,
  isWholeMinorUnits,
  parseAmount,
  toMinorUnits,
} from '../../functions/domain/money.js';

describe('toMinorUnits', () => {
  test.each([
    [3000, 'JPY', 3000],
    [19.99, 'EUR', 1999],
    [1.005, 'JOD', 1005],
    [450000, 'IDR', 45000000],
  ])('converts %d %s to %d', (amount, currency, expected) => {
    expect(toMinorUnits(amount, currency)).toBe(expected);
  });

  test('reverses fromMinorUnits in every currency', () => {
    const property = fc.property(
      fc.nat(),
      fc.constantFrom(...CURRENCIES),
      (minorUnits, currency) => {
        expect(toMinorUnits(fromMinorUnits(minorUnits, currency), currency)).toBe(minorUnits);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test.each([
    [1, 'EURO'],
    [NaN, 'EUR'],
  ])('throws for %d %s', (amount, currency) => {
    expect(() => toMinorUnits(amount, currency)).toThrow(RangeError);
  });
});

test.each([
  [19.99, 'EUR', true],
  [1.999, 'EUR', false],
  [12.5, 'JPY', false],
])('isWholeMinorUnits(%d, %s) is %s', (amount, currency, expected) => {
  expect(isWholeMinorUnits(amount, currency)).toBe(expected);
});

describe('parseAmount', () => {
  test.each([
    ['12,50', 'fr-FR', 12.5],
    ['12.50', 'fr-FR', 12.5],
    ['12,50', 'en-GB', 12.5],
    ['1,250', 'en-GB', 1250],
    ['1,250', 'fr-FR', 1.25],
    ['0,250', 'en-GB', 0.25],
    [' 1 250,5 ', 'fr-FR', 1250.5],
    ['.5', 'en-US', 0.5],
    ['١٢٫٥', 'ar-EG', 12.5],
  ])('reads "%s" under %s as %d', (text, locale, expected) => {
    expect(parseAmount(text, locale)).toBe(expected);
  });

  test.each(['', ',', 'twelve', '-5', '1e3', '1,2,3', '12 50'])('refuses "%s"', (text) => {
    expect(parseAmount(text, 'en-GB')).toBeNull();
  });

  test('reads back any amount as its locale writes it', () => {
    const locales = fc.constantFrom('en-US', 'en-IN', 'fr-FR', 'de-DE', 'de-CH');
    const property = fc.property(fc.nat(), locales, (cents, locale) => {
      expect(parseAmount((cents / 100).toLocaleString(locale), locale)).toBe(cents / 100);
    });
    fc.assert(property, { seed: 1 });
  });
});

test('formatMoney shows yen without decimals', () => {
  expect(formatMoney(3000, 'JPY', 'en-US')).toBe('¥3,000');
});

test.each([
  [38, '€38'],
  [12.5, '€12.50'],
])('formatPrice shows %d EUR as %s', (amount, expected) => {
  expect(formatPrice(amount, 'EUR', 'en-GB')).toBe(expected);
});
