import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import ErrorBanner from '../../common/components/ErrorBanner';
import Screen from '../../common/components/Screen';
import { useDependencies } from '../../common/dependencies';
import FormTextField from '../../common/forms/FormTextField';
import AuthSwitchPrompt from '../components/AuthSwitchPrompt';
import EmailField from '../components/EmailField';
import PasswordField from '../components/PasswordField';
import PolicyLinks from '../components/PolicyLinks';
import { signUpSchema } from '../services/authSchemas';
import { signUp } from '../services/authService';

const FIELD_NAMES_BY_REASON = {
  emailTaken: 'email',
  emailInvalid: 'email',
  passwordWeak: 'password',
};

export default function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: route.params?.email ?? '', password: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values) => signUp(dependencies, values),
    onError: ({ reason }) => {
      const fieldName = FIELD_NAMES_BY_REASON[reason];
      if (fieldName) setError(fieldName, { message: reason }, { shouldFocus: true });
    },
  });
  const handleSignUp = handleSubmit((values) => mutate(values));

  const footer = (
    <>
      {!FIELD_NAMES_BY_REASON[error?.reason] && <ErrorBanner error={error} />}
      <Button label={t('auth.createAccount')} isLoading={isPending} onPress={handleSignUp} />
    </>
  );

  return (
    <Screen title={t('auth.createAnAccount')} footer={footer}>
      <AppText color="textSecondary">{t('auth.signUpIntro')}</AppText>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={handleSignUp}
      />
      <PolicyLinks />
      <AuthSwitchPrompt
        question={t('auth.haveAccount')}
        actionLabel={t('auth.signIn')}
        onAction={() => navigation.popTo('SignIn')}
      />
    </Screen>
  );
}
