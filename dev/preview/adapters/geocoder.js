import { getServerUrl } from '../../stack/stacks';
import { previewStack } from '../previewStack';

async function fetchTown(pathname, parameters) {
  const url = `${getServerUrl(previewStack, 'geo')}${pathname}?${new URLSearchParams(parameters)}`;
  return (await fetch(url)).json();
}

/** Knows towns only, so an address is the name of the nearest town. */
export const geocoder = {
  async findAddress({ lat, lng }) {
    const { name = '', countryCode = '' } = (await fetchTown('/nearest-town', { lat, lng })) ?? {};
    return { address: name, town: name, countryCode };
  },

  async findPosition(text) {
    const town = await fetchTown('/town', { name: text });
    return town && { lat: town.lat, lng: town.lng };
  },
};
