import { useTranslation } from 'react-i18next';
import FormTextField from '../../common/forms/FormTextField';

export default function EmailField(fieldProps) {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
