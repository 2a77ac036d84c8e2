const CURRENCY_CODES_BY_DECIMAL_COUNT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
      CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD
      HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD
      MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR
      RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TOP TRY TTD
      TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const decimalCountsByCurrency = new Map(
  Object.entries(CURRENCY_CODES_BY_DECIMAL_COUNT).flatMap(([decimalCount, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(decimalCount)]),
  ),
);

/** ISO 4217 codes, in alphabetical order. */
export const CURRENCIES = Array.from(decimalCountsByCurrency.keys()).sort();

/** Returns the ISO 4217 exponent of `currency`: 2 for EUR, 0 for JPY, 3 for JOD. */
export function getDecimalCount(currency) {
  const decimalCount = decimalCountsByCurrency.get(String(currency).toUpperCase());
  if (decimalCount === undefined) {
    throw new RangeError(`currency must be an ISO 4217 code, received ${currency}`);
  }
  return decimalCount;
}

/** Multiplies by 10^decimalCount without binary rounding error: 19.99 * 100 is 1998.9999999999998. */
function shiftDecimalPoint(amount, decimalCount) {
  return Number((amount * 10 ** decimalCount).toPrecision(15));
}

export function toMinorUnits(amount, currency) {
  if (!Number.isFinite(amount)) {
    throw new RangeError(`amount must be a finite number, received ${amount}`);
  }
  return Math.round(shiftDecimalPoint(amount, getDecimalCount(currency)));
}

export function fromMinorUnits(minorUnits, currency) {
  return minorUnits / 10 ** getDecimalCount(currency);
}

/** Returns false when `amount` has more decimals than `currency`, as 12.5 JPY and 1.999 EUR do. */
export function isWholeMinorUnits(amount, currency) {
  return Number.isInteger(shiftDecimalPoint(amount, getDecimalCount(currency)));
}

const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d*))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/;

function parseWithPattern(text, pattern) {
  const match = pattern.exec(text);
  return match && Number(`0${match[1].replace(/\D/g, '')}.${match[2] ?? ''}`);
}

/** Converts Arabic-Indic and full-width digits and separators, and all grouping spaces, to ASCII. */
function toAsciiNumber(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\s'\u2019\u066c]+/g, ' ')
    .trim();
}

/**
 * Returns the non-negative amount that `text` spells, or null. Either decimal separator is accepted;
 * `locale` decides only where both readings are valid, as in "1,250".
 */
export function parseAmount(text, locale) {
  const asciiText = toAsciiNumber(text);
  if (!/\d/.test(asciiText)) return null;
  const pointAmount = parseWithPattern(asciiText, DECIMAL_POINT_PATTERN);
  const commaAmount = parseWithPattern(asciiText, DECIMAL_COMMA_PATTERN);
  const hasDecimalComma = new Intl.NumberFormat(locale).format(1.5).includes(',');
  return hasDecimalComma ? (commaAmount ?? pointAmount) : (pointAmount ?? commaAmount);
}

// Constructing an Intl.NumberFormat calls into the platform, which is too slow for each list row.
const numberFormatCache = new Map();

function formatCurrency(amount, currency, locale, decimalCount) {
  const cacheKey = `${locale} ${currency} ${decimalCount}`;
  if (!numberFormatCache.has(cacheKey)) {
    const numberFormat = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    numberFormatCache.set(cacheKey, numberFormat);
  }
  return numberFormatCache.get(cacheKey).format(amount);
}

/** Formats a total with all the decimals of `currency`: "€114.00", "¥3,000". */
export function formatMoney(amount, currency, locale) {
  return formatCurrency(amount, currency, locale, getDecimalCount(currency));
}

/** Formats a price, without decimals when `amount` is whole: "€38", "€19.99". */
export function formatPrice(amount, currency, locale) {
  const decimalCount = Number.isInteger(amount) ? 0 : getDecimalCount(currency);
  return formatCurrency(amount, currency, locale, decimalCount);
}
