import { parsePeriod } from '@wendwell/functions/domain/donation';
import { getDocuments } from '../firebase/documents';
import { i18n } from '../translations/i18n';

export const donationKeys = { all: ['donations'] };

/** Resolves to every donation, latest quarter first and then by project name. */
export async function getDonations(firebaseClient) {
  const donations = await getDocuments(firebaseClient, 'donations');
  return donations.sort(
    (first, second) =>
      second.period.localeCompare(first.period) ||
      first.projectName.localeCompare(second.projectName),
  );
}

/** Formats '2026-Q4' as "Q4 2026". */
export function formatPeriod(period) {
  return i18n.t('impact.period', parsePeriod(period));
}
