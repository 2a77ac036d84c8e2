import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useDependencies } from '../../common/dependencies';
import { withTimeout } from '../../common/firebase/withTimeout';

const GEOCODER_TIMEOUT_MS = 8_000;
const ADDRESS_FIELD_NAMES = ['address', 'town', 'countryCode'];

/** `setPin(position)` sets the coordinates of `form`, and the address fields that nobody typed in. */
export function useFormPin({ getValues, setValue, clearErrors }) {
  const { geocoder } = useDependencies();
  const geocodedAddressRef = useRef({});
  const addressLookup = useMutation({
    mutationFn: (position) => withTimeout(geocoder.findAddress(position), GEOCODER_TIMEOUT_MS),
  });

  // After a failed look-up `address` is undefined, which clears the previous pin's address.
  function fillAddress(address = {}) {
    for (const fieldName of ADDRESS_FIELD_NAMES) {
      const value = getValues(fieldName);
      if (value === '' || value === geocodedAddressRef.current[fieldName]) {
        setValue(fieldName, address[fieldName] ?? '', { shouldDirty: true });
        clearErrors(fieldName);
      }
    }
    geocodedAddressRef.current = address;
  }

  function setPin({ lat, lng }) {
    setValue('lat', lat, { shouldDirty: true });
    setValue('lng', lng, { shouldDirty: true });
    clearErrors(['lat', 'lng']);
    // A callback passed to mutate runs only for the latest call, so an outdated address is ignored.
    addressLookup.mutate({ lat, lng }, { onSettled: (address) => fillAddress(address) });
  }

  return { setPin, isFindingAddress: addressLookup.isPending };
}
