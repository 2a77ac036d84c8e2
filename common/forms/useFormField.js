import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Returns react-hook-form's `field` for `name`, with its validation `error` in the user's words. */
export function useFormField(control, name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error =
    fieldState.error && t([`errors.${fieldState.error.message}`, 'errors.fieldInvalid']);

  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    setFocusTarget: field.ref,
    error,
  };
}
