import { useMutation } from '@tanstack/react-query';
import { getDistanceKm } from '@wendwell/functions/domain/geo';
import { useRef, useState } from 'react';
import { useDependencies } from '../../common/dependencies';
import { withTimeout } from '../../common/firebase/withTimeout';

const GEOCODER_TIMEOUT_MS = 8_000;
// The address that a form opened with no longer applies once its pin has moved farther than this.
const SAME_ADDRESS_RADIUS_KM = 1;
const ADDRESS_FIELD_NAMES = ['address', 'town', 'countryCode'];

/** `setPin(position)` sets the coordinates of `form`, and the address fields that nobody typed in. */
export function useFormPin({ getValues, setValue, clearErrors }) {
  const { geocoder } = useDependencies();
  const [initialValues] = useState(() => getValues());
  const geocodedAddressRef = useRef({});
  const addressLookup = useMutation({
    mutationFn: (position) => withTimeout(geocoder.findAddress(position), GEOCODER_TIMEOUT_MS),
  });

  // After a failed look-up `address` is empty, which clears the previous pin's address.
  function fillAddress(address, isRelocated) {
    const outdatedAddresses = [geocodedAddressRef.current, ...(isRelocated ? [initialValues] : [])];
    for (const fieldName of ADDRESS_FIELD_NAMES) {
      const value = getValues(fieldName);
      if (value === '' || outdatedAddresses.some((outdated) => outdated[fieldName] === value)) {
        setValue(fieldName, address[fieldName] ?? '', { shouldDirty: true });
        clearErrors(fieldName);
      }
    }
    geocodedAddressRef.current = address;
  }

  function setPin({ lat, lng }) {
    const isRelocated =
      initialValues.lat !== null &&
      getDistanceKm(initialValues, { lat, lng }) > SAME_ADDRESS_RADIUS_KM;
    setValue('lat', lat, { shouldDirty: true });
    setValue('lng', lng, { shouldDirty: true });
    clearErrors(['lat', 'lng']);
    // A callback passed to mutate runs only for the latest call, so an outdated address is ignored.
    addressLookup.mutate(
      { lat, lng },
      { onSettled: (address) => fillAddress(address ?? {}, isRelocated) },
    );
  }

  return { setPin, isFindingAddress: addressLookup.isPending };
}
