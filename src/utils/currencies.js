/** The currencies that the price field offers, besides the phone's own: code, name and symbol. */
export const CURRENCIES = [
  ['USD', 'US dollar', '$'],
  ['EUR', 'Euro', '€'],
  ['GBP', 'British pound', '£'],
  ['CAD', 'Canadian dollar', '$'],
  ['AUD', 'Australian dollar', '$'],
  ['NZD', 'New Zealand dollar', '$'],
  ['BRL', 'Brazilian real', 'R$'],
  ['CLP', 'Chilean peso', '$'],
  ['CNY', 'Chinese yuan', '¥'],
  ['COP', 'Colombian peso', '$'],
  ['CZK', 'Czech koruna', 'Kč'],
  ['DKK', 'Danish krone', 'kr'],
  ['HKD', 'Hong Kong dollar', '$'],
  ['HUF', 'Hungarian forint', 'Ft'],
  ['INR', 'Indian rupee', '₹'],
  ['IDR', 'Indonesian rupiah', 'Rp'],
  ['ILS', 'Israeli shekel', '₪'],
  ['JPY', 'Japanese yen', '¥'],
  ['KWD', 'Kuwaiti dinar', 'KD'],
  ['MXN', 'Mexican peso', '$'],
  ['NOK', 'Norwegian krone', 'kr'],
  ['PHP', 'Philippine peso', '₱'],
  ['PLN', 'Polish złoty', 'zł'],
  ['SGD', 'Singapore dollar', '$'],
  ['ZAR', 'South African rand', 'R'],
  ['KRW', 'South Korean won', '₩'],
  ['SEK', 'Swedish krona', 'kr'],
  ['CHF', 'Swiss franc', 'Fr'],
  ['THB', 'Thai baht', '฿'],
  ['TRY', 'Turkish lira', '₺'],
  ['AED', 'UAE dirham', 'Dh'],
  ['VND', 'Vietnamese dong', '₫'],
].map(([code, name, symbol]) => ({ code, name, symbol }));

const ZERO_DIGIT_CODES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THREE_DIGIT_CODES = 'BHD IQD JOD KWD LYD OMR TND';

/**
 * Follows ISO 4217. `Intl` is not asked, because its digits differ between system versions and a
 * stored `amountMinor` must mean the same on every phone.
 * @param {string} currency
 * @returns {number} The digits after the decimal separator.
 */
export function getMinorDigitCount(currency) {
  if (ZERO_DIGIT_CODES.includes(currency)) return 0;
  return THREE_DIGIT_CODES.includes(currency) ? 3 : 2;
}
