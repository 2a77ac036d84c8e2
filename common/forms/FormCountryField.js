import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Touchable from '../components/Touchable';
import { formatCountry } from '../translations/formatters';
import CountrySheet from './CountrySheet';
import Field from './Field';
import SelectBox from './SelectBox';
import { useFormField } from './useFormField';
import { useScrollOnFocus } from './useScrollOnFocus';

/** A searchable country select bound to the field `name`, whose value is a country code. */
export default function FormCountryField({ control, name = 'countryCode' }) {
  const { t } = useTranslation();
  const { value, onChange, setFocusTarget, error } = useFormField(control, name);
  const fieldRef = useScrollOnFocus(setFocusTarget);
  const [isOpen, setIsOpen] = useState(false);
  const countryName = value ? formatCountry(value) : undefined;

  function handleSelect(countryCode) {
    onChange(countryCode);
    setIsOpen(false);
  }

  return (
    <Field ref={fieldRef} label={t('country.label')} error={error}>
      <Touchable
        aria-label={t('country.label')}
        aria-valuetext={countryName}
        onPress={() => setIsOpen(true)}
      >
        <SelectBox
          valueLabel={countryName}
          placeholder={t('country.choose')}
          isInvalid={Boolean(error)}
        />
      </Touchable>
      {isOpen && (
        <CountrySheet
          selectedCode={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
