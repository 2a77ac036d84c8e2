import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import ModalSheet from '../components/ModalSheet';
import Touchable from '../components/Touchable';
import { useTheme } from '../theme/useTheme';

/**
 * Opens the system picker for `options`, `[{ value, label }]`, when `children` is tapped.
 * iOS has only an inline wheel, so it goes in a sheet; elsewhere an invisible picker takes the tap.
 */
export default function PickerTrigger({ label, placeholder, options, value, onChange, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);

  function handleValueChange(valueText) {
    const option = options.find((candidate) => String(candidate.value) === valueText);
    if (option) onChange(option.value);
  }

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedOption ? String(value) : ''}
      onValueChange={handleValueChange}
      itemStyle={{ color: colors.text }}
      style={!isWheel && styles.invisiblePicker}
    >
      {!selectedOption && <Picker.Item label={placeholder} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        <View aria-hidden>{children}</View>
        {picker}
      </View>
    );
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      {isOpen && (
        <ModalSheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
        >
          {picker}
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  invisiblePicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
