import * as fc from 'fast-check';

import { formatAmountInput, formatMoney, parseAmount } from '../../src/utils/money';

describe('parseAmount', () => {
  describe.each(['.', ','])('on a phone whose decimal separator is "%s"', (decimalSeparator) => {
    it.each([
      ['120', 'USD', 12000],
      ['120,50', 'EUR', 12050],
      ['120.5', 'USD', 12050],
      ['19.99', 'USD', 1999],
      ['.50', 'USD', 50],
      ['120.', 'USD', 12000],
      ['0', 'USD', 0],
      ['1.200,50', 'EUR', 120050],
      ['1,200.50', 'USD', 120050],
      ['1\u202f200,50 €', 'EUR', 120050],
      ['1’200.50', 'CHF', 120050],
      ['1,20,000', 'INR', 12000000],
      ['1.200.000', 'IDR', 120000000],
      ['1.255', 'EUR', 125500],
      ['$ 120', 'USD', 12000],
      [' 120 usd ', 'USD', 12000],
      ['US$120', 'USD', 12000],
      ['R$ 350,00', 'BRL', 35000],
      ['kr. 900,-', 'DKK', 90000],
      ['￥１５，０００', 'JPY', 15000],
      ['15.000', 'JPY', 15000],
      ['15000.00', 'JPY', 15000],
      ['12.5', 'KWD', 12500],
      ['1,200.125', 'KWD', 1200125],
      ['0,750', 'KWD', 750],
      ['١٢٫٥', 'KWD', 12500],
    ])('reads "%s" in %s as %d minor units', (text, currency, amountMinor) => {
      expect(parseAmount(text, { currency, decimalSeparator })).toEqual({ amountMinor });
    });
  });

  it.each([
    ['1,200', 'USD', '.', 120000],
    ['1.200', 'EUR', ',', 120000],
    ['12.500', 'KWD', '.', 12500],
  ])(
    'reads "%s" in %s by the phone’s separator "%s"',
    (text, currency, decimalSeparator, amountMinor) => {
      expect(parseAmount(text, { currency, decimalSeparator })).toEqual({ amountMinor });
    },
  );

  it.each([
    ['1.200', 'USD', 'Is that 1200 or 1.20? Type it one of those ways.'],
    ['12,500', 'KWD', 'Is that 12500 or 12.500? Type it one of those ways.'],
  ])('asks what "%s" means in %s', (text, currency, errorMessage) => {
    expect(parseAmount(text, { currency, decimalSeparator: '.' })).toEqual({ errorMessage });
  });

  it.each(['free', '-20', '1.5k', '€120', '12.34.56', '1,2,3', '120.5055', '100-150', '1e3', '.'])(
    'refuses "%s" as dollars',
    (text) => {
      expect(parseAmount(text, { currency: 'USD', decimalSeparator: '.' })).toEqual({
        errorMessage: 'Enter an amount in USD, like 120.50.',
      });
    },
  );

  it('refuses a fraction of a currency that has none', () => {
    expect(parseAmount('120.50', { currency: 'JPY', decimalSeparator: '.' })).toEqual({
      errorMessage: 'Enter an amount in JPY, like 120.',
    });
  });

  it('reads back every amount that formatAmountInput writes', () => {
    const formats = fc.record({
      currency: fc.constantFrom('USD', 'JPY', 'KWD'),
      decimalSeparator: fc.constantFrom('.', ','),
    });
    const property = fc.property(fc.nat(), formats, (amountMinor, format) => {
      expect(parseAmount(formatAmountInput(amountMinor, format), format)).toEqual({ amountMinor });
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('formatMoney', () => {
  it.each([
    [12000, 'USD', '$120'],
    [120050, 'EUR', '€1,200.50'],
    [15000, 'JPY', '¥15,000'],
    [12500, 'KWD', 'KWD\u00a012.500'],
  ])('shows %d minor units of %s as %s', (amountMinor, currency, expectedText) => {
    expect(formatMoney({ amountMinor, currency })).toBe(expectedText);
  });
});
