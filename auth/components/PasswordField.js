import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../common/components/IconButton';
import FormTextField from '../../common/forms/FormTextField';

export default function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      name="password"
      label={t('auth.password')}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      inputAccessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          color="textSecondary"
          iconSize={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
