import { getButton, getField } from '../browser/steps.js';
import { t } from '../browser/translate.js';

/** Taps each of `days` in the month that the calendar shows. */
export async function selectDays(page, days) {
  for (const day of days) {
    await page
      .getByRole('button')
      .filter({ hasText: new RegExp(`^${day}$`) })
      .click();
  }
}

/** From Place Detail, opens Booking and selects `days` of next month. */
export async function startBooking(page, days) {
  await getButton(page, 'places.book').click();
  await getButton(page, 'bookings.nextMonth').click();
  await selectDays(page, days);
}

export async function fillCard(page, cardNumber) {
  await getField(page, 'payment.cardNumber').fill(cardNumber);
  await getField(page, 'payment.expiry').fill(`12/${new Date().getFullYear() + 3}`);
  await getField(page, 'payment.securityCode').fill('123');
  await getField(page, 'payment.holderName').fill('Inès Laurent');
}

export function getPayButton(page) {
  return page.getByRole('button', { name: new RegExp(`^${t('payment.pay', { amount: '' })}`) });
}
