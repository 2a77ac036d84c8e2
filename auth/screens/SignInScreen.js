import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BackButton from '../../common/components/BackButton';
import Button from '../../common/components/Button';
import ErrorBanner from '../../common/components/ErrorBanner';
import ScreenScrollView from '../../common/components/ScreenScrollView';
import TextButton from '../../common/components/TextButton';
import { useDependencies } from '../../common/dependencies';
import { getErrorReason } from '../../common/firebase/errors';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { sizes, spacing } from '../../common/theme/theme';
import AuthSwitchPrompt from '../components/AuthSwitchPrompt';
import EmailField from '../components/EmailField';
import PasswordField from '../components/PasswordField';
import SignInHero from '../components/SignInHero';
import { useDropPendingActionOnClose } from '../hooks/usePendingAction';
import { signInSchema } from '../services/authSchemas';
import { signInWithGoogle, signInWithPassword } from '../services/authService';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dependencies = useDependencies();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const passwordSignIn = useMutation({
    mutationFn: (credentials) => signInWithPassword(dependencies.firebaseClient, credentials),
  });
  const googleSignIn = useMutation({ mutationFn: () => signInWithGoogle(dependencies) });
  useDropPendingActionOnClose();

  const handleSignIn = handleSubmit((credentials) => passwordSignIn.mutate(credentials));
  const areCredentialsInvalid = getErrorReason(passwordSignIn.error) === 'credentialsInvalid';

  return (
    <View style={styles.screen}>
      <ScreenScrollView footerHeight={sizes.button}>
        <SignInHero />
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}>
          <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
          <PasswordField
            control={control}
            error={areCredentialsInvalid ? t('errors.credentialsInvalid') : undefined}
            onSubmitEditing={handleSignIn}
            labelAccessory={
              <TextButton
                label={t('auth.forgotPassword')}
                onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
              />
            }
          />
          {!areCredentialsInvalid && <ErrorBanner error={passwordSignIn.error} />}
          <Button
            label={t('auth.signIn')}
            isLoading={passwordSignIn.isPending}
            onPress={handleSignIn}
          />
          {dependencies.googleSignIn.isAvailable && (
            <Button
              label={t('auth.continueWithGoogle')}
              icon="logo-google"
              variant="secondary"
              isLoading={googleSignIn.isPending}
              onPress={() => googleSignIn.mutate()}
            />
          )}
          <ErrorBanner error={googleSignIn.error} />
          <AuthSwitchPrompt
            question={t('auth.newHere')}
            actionLabel={t('auth.createAnAccount')}
            onAction={() => navigation.navigate('SignUp', { email: getValues('email') })}
          />
        </View>
      </ScreenScrollView>
      <BackButton
        isClose
        variant="overlay"
        style={[styles.close, { top: insets.top + spacing.xs }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  form: { gap: 14, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  close: { position: 'absolute', left: spacing.lg },
}));
