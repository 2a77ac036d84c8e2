import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextButton from '../../../common/components/TextButton';
import Field from '../../../common/forms/Field';
import FormCountryField from '../../../common/forms/FormCountryField';
import FormTextField from '../../../common/forms/FormTextField';
import { useFormField } from '../../../common/forms/useFormField';
import { useScrollOnFocus } from '../../../common/forms/useScrollOnFocus';
import { useFormPin } from '../../hooks/useFormPin';
import { useLocateUser } from '../../hooks/useUserLocation';
import PlaceMiniMap from '../PlaceMiniMap';
import MissingPinCard from './MissingPinCard';
import PinPickerSheet from './PinPickerSheet';

/** The pin and the address. When the location permission is refused, the pin picker opens instead. */
export default function LocationFields({ form, shouldLocate }) {
  const { t } = useTranslation();
  const { control } = form;
  const { value: lat, setFocusTarget, error } = useFormField(control, 'lat');
  const [lng, selectedCategory] = useWatch({ control, name: ['lng', 'category'] });
  const fieldRef = useScrollOnFocus(setFocusTarget);
  const { setPin, isFindingAddress } = useFormPin(form);
  const locateUser = useLocateUser();
  const [isPickingPin, setIsPickingPin] = useState(false);
  const position = lat === null || lng === null ? null : { lat, lng };
  const category = selectedCategory ?? 'other';

  const prefillPin = useEffectEvent(() => {
    locateUser.mutate(undefined, {
      onSuccess: (userLocation) => {
        if (form.getValues('lat') !== null) return;
        if (userLocation.position) setPin(userLocation.position);
        else setIsPickingPin(true);
      },
    });
  });

  useEffect(() => {
    if (shouldLocate) prefillPin();
  }, [shouldLocate]);

  function handlePinPicked(pickedPosition) {
    setPin(pickedPosition);
    setIsPickingPin(false);
  }

  return (
    <>
      <Field
        ref={fieldRef}
        label={t('placeForm.location')}
        error={error}
        labelAccessory={
          position && (
            <TextButton label={t('placeForm.movePin')} onPress={() => setIsPickingPin(true)} />
          )
        }
      >
        {position ? (
          <PlaceMiniMap place={{ ...position, category }} height={120} />
        ) : (
          <MissingPinCard isLocating={locateUser.isPending} onPress={() => setIsPickingPin(true)} />
        )}
      </Field>
      <FormTextField
        control={control}
        name="address"
        label={t('placeForm.address')}
        placeholder={
          isFindingAddress ? t('placeForm.findingAddress') : t('placeForm.addressPlaceholder')
        }
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('town')}
      />
      <FormTextField
        control={control}
        name="town"
        label={t('placeForm.town')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormCountryField control={control} />
      {isPickingPin && (
        <PinPickerSheet
          position={position}
          category={category}
          onConfirm={handlePinPicked}
          onClose={() => setIsPickingPin(false)}
        />
      )}
    </>
  );
}
