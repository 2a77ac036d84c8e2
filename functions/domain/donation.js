import { z } from 'zod';
import { amountSchema, createDecimalsCheck, currencySchema } from './amount.js';
import { COUNTRY_CODES } from './countries.js';
import { fromMinorUnits, toMinorUnits } from './money.js';
import { createOptionalTextSchema } from './optionalText.js';

export const DONATION_LIMITS = { projectNameMax: 80, noteMax: 300 };

export const donationSchema = z
  .object({
    projectName: z
      .string('projectNameRequired')
      .trim()
      .min(1, 'projectNameRequired')
      .max(DONATION_LIMITS.projectNameMax, 'projectNameTooLong'),
    countryCode: z.enum(COUNTRY_CODES, 'countryRequired'),
    amount: amountSchema,
    currency: currencySchema,
    period: z.string('periodRequired').regex(/^20\d\d-Q[1-4]$/, 'periodRequired'),
    note: createOptionalTextSchema(DONATION_LIMITS.noteMax, 'donationNoteTooLong'),
  })
  .check(createDecimalsCheck('amount'));

/** Splits '2026-Q4' into `{ year: 2026, quarter: 4 }`. */
export function parsePeriod(period) {
  const [year, quarter] = period.split('-Q').map(Number);
  return { year, quarter };
}

export function getPeriod(date) {
  return `${date.getFullYear()}-Q${Math.floor(date.getMonth() / 3) + 1}`;
}

/** Returns `periodCount` consecutive quarters, oldest first, that end with `lastPeriod`. */
export function getPeriodRange(lastPeriod, periodCount) {
  const { year, quarter } = parsePeriod(lastPeriod);
  return Array.from({ length: periodCount }, (_, index) =>
    getPeriod(new Date(year, (quarter - periodCount + index) * 3)),
  );
}

function sumAmounts(donations, currency) {
  const minorUnits = donations.reduce((sum, { amount }) => sum + toMinorUnits(amount, currency), 0);
  return fromMinorUnits(minorUnits, currency);
}

function summarizeCurrency(donations, currency, periodCount) {
  const lastPeriod = donations.reduce((last, { period }) => (period > last ? period : last), '');
  const quarters = getPeriodRange(lastPeriod, periodCount).map((period) => {
    const periodDonations = donations.filter((donation) => donation.period === period);
    return { period, amount: sumAmounts(periodDonations, currency) };
  });
  return {
    currency,
    total: sumAmounts(donations, currency),
    donationCount: donations.length,
    quarters,
  };
}

/**
 * Returns one `{ currency, total, donationCount, quarters }` per currency, most used first.
 * `quarters` covers the last `periodCount` quarters up to that currency's latest donation.
 */
export function summarizeDonations(donations, periodCount) {
  const currencies = Array.from(new Set(donations.map(({ currency }) => currency)));
  return currencies
    .map((currency) => {
      const currencyDonations = donations.filter((donation) => donation.currency === currency);
      return summarizeCurrency(currencyDonations, currency, periodCount);
    })
    .sort((first, second) => second.donationCount - first.donationCount);
}
