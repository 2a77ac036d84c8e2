import { isStay } from '@wendwell/functions/domain/booking';
import { getDistanceKm } from '@wendwell/functions/domain/geo';
import { formatPrice } from '@wendwell/functions/domain/money';
import { formatCountry } from '../../common/translations/formatters';
import { getErrorMessage } from '../../common/translations/getErrorMessage';
import { i18n } from '../../common/translations/i18n';

const NEARBY_RADIUS_KM = 200;

/** Returns "Ubud, Indonesia", or the country alone for a place without a town. */
export function formatTownAndCountry({ town, countryCode }) {
  return [town, formatCountry(countryCode)].filter(Boolean).join(', ');
}

/** Returns the address, town and country, without repeating a part that the address has. */
export function formatFullAddress({ address = '', town, countryCode }) {
  const addressParts = address.split(',').map((part) => part.trim());
  const parts = [...addressParts, town, countryCode && formatCountry(countryCode)];
  return [...new Set(parts.filter(Boolean))].join(', ');
}

/** Returns the town of a `place` near `userPosition`, and the town and country of any other. */
export function formatArea(place, userPosition) {
  const isNearby = userPosition && getDistanceKm(userPosition, place) <= NEARBY_RADIUS_KM;
  return isNearby && place.town ? place.town : formatTownAndCountry(place);
}

export function formatPlacePrice({ priceFrom, currency }) {
  return formatPrice(priceFrom, currency, i18n.language);
}

export function formatPriceUnit(place) {
  return isStay(place) ? i18n.t('places.perNight') : i18n.t('places.perPerson');
}

/** Returns why the mutation `lookup`, which calls findLocationBounds, found nothing; or null. */
export function getLookupFailureMessage({ data, error, variables }) {
  if (error) return getErrorMessage(error);
  return data === null ? i18n.t('places.locationNotFound', { query: variables }) : null;
}
