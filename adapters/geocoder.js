import { geocodeAsync, reverseGeocodeAsync } from 'expo-location';

// Only Android provides formattedAddress. Any field can be null.
function formatAddress({ formattedAddress, name, street, district, city, region }) {
  const parts = [name ?? street, district, city, region].filter(Boolean);
  return formattedAddress ?? [...new Set(parts)].join(', ');
}

/** Both methods reject offline, and on Android without the location permission. */
export const geocoder = {
  async findAddress({ lat, lng }) {
    const [match = {}] = await reverseGeocodeAsync({ latitude: lat, longitude: lng });
    return {
      address: formatAddress(match),
      town: match.city ?? match.district ?? match.subregion ?? '',
      countryCode: match.isoCountryCode?.toUpperCase() ?? '',
    };
  },

  async findPosition(text) {
    const [match] = await geocodeAsync(text);
    return match ? { lat: match.latitude, lng: match.longitude } : null;
  },
};
