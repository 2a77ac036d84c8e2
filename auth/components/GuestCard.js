import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import LandscapeIllustration from '../../common/illustrations/LandscapeIllustration';
import { spacing } from '../../common/theme/theme';

/** A tab's guest state: what signing in gives, and the way to it. */
export default function GuestCard({ title, message, illustration = 'dusk' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card isPadded={false}>
      <View style={styles.illustration}>
        <LandscapeIllustration variant={illustration} />
      </View>
      <View style={styles.body}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
        <Button
          label={t('auth.createAnAccount')}
          variant="secondary"
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { aspectRatio: 2.1 },
  body: { gap: spacing.sm, padding: spacing.lg },
  message: { marginBottom: spacing.sm },
});
