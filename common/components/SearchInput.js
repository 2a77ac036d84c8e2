import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { fontFamilies, radii, sizes, spacing } from '../theme/theme';
import { useInputColors } from '../forms/useInputColors';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_QUERY_LENGTH = 120;

export default function SearchInput({ value, onChangeText, placeholder, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, isFocused && styles.focused, style]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        {...inputColors}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={19}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: 10,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
