import { cancelBooking, decideBooking } from './decisions.js';
import { checkPayment, createBooking } from './payment.js';
import { recordReferral } from './referral.js';

export const bookingCallables = {
  cancelBooking,
  checkPayment,
  createBooking,
  decideBooking,
  recordReferral,
};
