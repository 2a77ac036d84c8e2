import { t } from '../browser/translate.js';

export function pressButton(page, translationKey, options) {
  return page.getByRole('button', { name: t(translationKey, options), exact: true }).click();
}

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
  await pressButton(page, 'places.book');
  await pressButton(page, 'bookings.nextMonth');
  await selectDays(page, days);
}

export async function fillCard(page, cardNumber) {
  await page.getByLabel(t('payment.cardNumber')).fill(cardNumber);
  await page.getByLabel(t('payment.expiry')).fill(`12/${new Date().getFullYear() + 3}`);
  await page.getByLabel(t('payment.securityCode')).fill('123');
  await page.getByLabel(t('payment.holderName')).fill('Inès Laurent');
}

export function getPayButton(page) {
  return page.getByRole('button', { name: new RegExp(`^${t('payment.pay', { amount: '' })}`) });
}
