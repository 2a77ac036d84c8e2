export const PAYMENT_KEYS = { publicKey: 'pk_dev', secretKey: 'sk_dev' };

/** Any future expiry date and security code work. Any other card number is declined. */
export const TEST_CARDS = {
  success: '4242424242424242',
  decline: '4000000000000002',
  threeDSecure: '4000000000003220',
  /** Charged, but the reply is dropped and the next two look-ups fail. */
  lostReply: '4000000000000119',
};
