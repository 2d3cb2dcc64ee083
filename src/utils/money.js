import { CURRENCIES, getMinorDigitCount } from './currencies';

/** @typedef {{amountMinor: number, currency: string}} Cost */
/** @typedef {{currency: string, decimalSeparator: string}} AmountFormat */

/** Thousands, or the Indian grouping 1,20,000. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(\d{2,3}\1)*\d{3}$/;
const AMOUNT_WITH_UNIT = /^([^\d.,]*)([\d., ]*\d[.,]?)(\D*)$/;
const THOUSANDS_DIGIT_COUNT = 3;
const ARABIC_SEPARATORS = { '٫': '.', '٬': ',' };

/**
 * @param {Cost} cost
 * @returns {string} In the phone's locale, without a fraction of zero: "$120" or "$120.50".
 */
export function formatMoney({ amountMinor, currency }) {
  const amount = amountMinor / 10 ** getMinorDigitCount(currency);
  const digitCount = Number.isInteger(amount) ? 0 : getMinorDigitCount(currency);
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(amount);
}

/**
 * @param {number} amountMinor
 * @param {AmountFormat} format
 * @returns {string} Text for an input, which `parseAmount` reads back unchanged.
 */
export function formatAmountInput(amountMinor, { currency, decimalSeparator }) {
  const digitCount = getMinorDigitCount(currency);
  const amount = amountMinor / 10 ** digitCount;
  return amount.toFixed(Number.isInteger(amount) ? 0 : digitCount).replace('.', decimalSeparator);
}

/** Maps full-width and Arabic-Indic characters to ASCII, and drops the punctuation of "kr. 120,-". */
function normalizeAmountText(text) {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[٫٬]/g, (separator) => ARABIC_SEPARATORS[separator])
    .replace(/['’]/g, ' ')
    .replace(/[.,][-–]$/, '')
    .replace(/([a-z])\./gi, '$1')
    .trim();
}

function isUnitOfCurrency(unitText, currency) {
  const unit = unitText.trim().toUpperCase();
  const symbol = CURRENCIES.find(({ code }) => code === currency)?.symbol.toUpperCase() ?? '';
  return ['', currency, symbol, currency.slice(0, 2) + symbol].includes(unit);
}

/** Returns the value of plain or grouped digits, or null. */
function parseInteger(text) {
  const isInteger = /^\d*$/.test(text) || GROUPED_INTEGER.test(text);
  return isInteger ? Number(text.replace(/\D/g, '')) : null;
}

/** Reads the last separator as the decimal one. Returns minor units, or null if it can't be. */
function parseDecimal(text, digitCount) {
  const [, integerText, separator, fractionText] = text.match(/^(.*)([.,])(\d*)$/) ?? [];
  if (!separator || integerText.includes(separator)) return null;
  const integer = parseInteger(integerText);
  const isTooPrecise = /[1-9]/.test(fractionText.slice(digitCount));
  if (integer === null || isTooPrecise) return null;
  return Number(`${integer}${fractionText.padEnd(digitCount, '0').slice(0, digitCount)}`);
}

/**
 * Reads a typed or pasted price. "1,200" and "1.200" are read only when the currency and the
 * phone's decimal separator agree on what they mean.
 * @param {string} text
 * @param {AmountFormat} format
 * @returns {{amountMinor: number} | {errorMessage: string}}
 */
export function parseAmount(text, format) {
  const { currency, decimalSeparator } = format;
  const digitCount = getMinorDigitCount(currency);
  const unitMinor = 10 ** digitCount;
  const example = formatAmountInput(Math.floor(120.5 * unitMinor), format);
  const invalidResult = { errorMessage: `Enter an amount in ${currency}, like ${example}.` };

  const [, prefix, paddedNumber, suffix] = normalizeAmountText(text).match(AMOUNT_WITH_UNIT) ?? [];
  if (!paddedNumber || ![prefix, suffix].every((unit) => isUnitOfCurrency(unit, currency))) {
    return invalidResult;
  }

  const numberText = paddedNumber.trim();
  const integer = parseInteger(numberText);
  const decimalMinor = parseDecimal(numberText, digitCount);
  if (integer === null)
    return decimalMinor === null ? invalidResult : { amountMinor: decimalMinor };
  if (decimalMinor === null || digitCount === 0) return { amountMinor: integer * unitMinor };

  const isDecimalByLocale = numberText.includes(decimalSeparator);
  const isDecimalByCurrency = digitCount === THOUSANDS_DIGIT_COUNT;
  if (isDecimalByLocale === isDecimalByCurrency) {
    return { amountMinor: isDecimalByLocale ? decimalMinor : integer * unitMinor };
  }
  const decimalText = formatAmountInput(decimalMinor, format);
  return { errorMessage: `Is that ${integer} or ${decimalText}? Type it one of those ways.` };
}
