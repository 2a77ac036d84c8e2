import TextField from './TextField';
import { useFormField } from './useFormField';

/** A TextField bound to the react-hook-form field `name`. */
export default function FormTextField({ control, name, error: submitError, ...textFieldProps }) {
  const { value, onChange, onBlur, setFocusTarget, error } = useFormField(control, name);

  return (
    <TextField
      ref={setFocusTarget}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? submitError}
      {...textFieldProps}
    />
  );
}
