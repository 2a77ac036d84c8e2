import { z } from 'zod';
import { CURRENCIES, isWholeMinorUnits } from './money.js';

const MAX_AMOUNT = 100_000_000_000;

export const currencySchema = z.enum(CURRENCIES, 'currencyRequired');

export const amountSchema = z
  .number('amountInvalid')
  .positive('amountInvalid')
  .max(MAX_AMOUNT, 'amountTooLarge');

/** Returns an object check that `amountField` has no more decimals than the object's `currency`. */
export function createDecimalsCheck(amountField) {
  return z.refine((fields) => isWholeMinorUnits(fields[amountField], fields.currency), {
    error: 'amountTooPrecise',
    path: [amountField],
  });
}
