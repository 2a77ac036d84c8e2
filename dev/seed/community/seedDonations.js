import { subQuarters } from 'date-fns/subQuarters';
import { getPeriod } from '../../../functions/domain/donation.js';
import { saveDonation } from '../../../functions/donations/donations.js';
import { LOGINS } from '../../logins.js';

/** `[age in quarters, projectName, countryCode, amount, currency, note]` */
const DONATIONS = [
  [1, 'Village water filters', 'KH', 3900, 'EUR', 'Ceramic filters for 260 households.'],
  [1, 'Mangrove nursery', 'MG', 2450, 'EUR', null],
  [1, 'Trail guide apprenticeships', 'PE', 1800, 'USD', null],
  [2, 'School garden', 'BO', 5500, 'EUR', 'Two greenhouses that supply the school’s lunches.'],
  [3, 'Solar lamps for night markets', 'MW', 4000, 'EUR', null],
  [3, 'Weavers’ dye workshop', 'GT', 1200, 'USD', null],
  [4, 'Footbridge repairs', 'NP', 2600, 'EUR', null],
];

export async function seedDonations(context) {
  for (const [index, row] of DONATIONS.entries()) {
    const [quarterCount, projectName, countryCode, amount, currency, note] = row;
    const period = getPeriod(subQuarters(new Date(), quarterCount));
    const donation = { projectName, countryCode, amount, currency, period, note };
    await saveDonation.handler(
      { ...context, userId: LOGINS.moderator.userId },
      { donationId: `seed-${index}`, donation },
    );
  }
}
