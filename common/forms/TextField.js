import { useState } from 'react';
import { TextInput, View } from 'react-native';
import AppText from '../components/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { fontFamilies, sizes, spacing } from '../theme/theme';
import { useInputColors } from './useInputColors';
import Field from './Field';
import { useInputStyles } from './useInputStyles';

/**
 * A labelled TextInput. `characterLimit` shows a counter and truncates nothing, so that pasted
 * text is never lost. `inputAccessory` sits inside the box, on the right.
 */
export default function TextField({
  label,
  labelAccessory,
  inputAccessory,
  hint,
  error,
  characterLimit,
  value,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  const accessory = characterLimit ? (
    <CharacterCounter count={value.trim().length} limit={characterLimit} />
  ) : (
    labelAccessory
  );

  return (
    <Field label={label} labelAccessory={accessory} hint={hint} error={error} style={style}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputColors}
          maxFontSizeMultiplier={2}
          style={[
            inputStyles.box,
            styles.input,
            inputProps.multiline && styles.multiline,
            inputAccessory && styles.withAccessory,
            isFocused && inputStyles.focused,
            error && inputStyles.invalid,
          ]}
          {...inputProps}
        />
        {inputAccessory && <View style={styles.accessory}>{inputAccessory}</View>}
      </View>
    </Field>
  );
}

function CharacterCounter({ count, limit }) {
  return (
    <AppText variant="secondary" color={count > limit ? 'danger' : 'textSecondary'}>
      {`${count} / ${limit}`}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
  withAccessory: { paddingRight: sizes.touchTarget + spacing.sm },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.xs,
    justifyContent: 'center',
  },
}));
