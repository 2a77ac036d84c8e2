import Field from './Field';
import PickerTrigger from './PickerTrigger';
import SelectBox from './SelectBox';
import { useFormField } from './useFormField';
import { useScrollOnFocus } from './useScrollOnFocus';

/** A select bound to the field `name`. `options` is `[{ value, label, icon?, iconColor? }]`. */
export default function FormSelectField({ control, name, label, placeholder, options, style }) {
  const { value, onChange, setFocusTarget, error } = useFormField(control, name);
  const fieldRef = useScrollOnFocus(setFocusTarget);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <Field ref={fieldRef} label={label} error={error} style={style}>
      <PickerTrigger
        label={label}
        placeholder={placeholder}
        options={options}
        value={value}
        onChange={onChange}
      >
        <SelectBox
          valueLabel={selectedOption?.label}
          placeholder={placeholder}
          icon={selectedOption?.icon}
          iconColor={selectedOption?.iconColor}
          isInvalid={Boolean(error)}
        />
      </PickerTrigger>
    </Field>
  );
}
