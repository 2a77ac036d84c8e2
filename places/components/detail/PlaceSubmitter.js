import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../../auth/hooks/useUser';
import AppText from '../../../common/components/AppText';
import Avatar from '../../../common/components/Avatar';
import Touchable from '../../../common/components/Touchable';
import Logo from '../../../common/illustrations/Logo';
import { sizes } from '../../../common/theme/theme';
import { formatMonth } from '../../../common/translations/formatters';

/** `submitter` is undefined while the profile is not loaded, and null for a deleted account. */
function getSubmitterName(t, place, submitter) {
  if (place.isImported) return t('places.team');
  if (place.submittedBy === null || submitter === null) return t('places.formerMember');
  return submitter?.displayName ?? t('places.unnamedMember');
}

export default function PlaceSubmitter({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: submitter } = useUser(place.submittedBy);

  const content = (
    <>
      {place.isImported ? <Logo size={32} /> : <Avatar user={submitter} size={32} />}
      <AppText variant="secondary" style={styles.text}>
        {t('places.discoveredBy')}{' '}
        <AppText variant="label">{getSubmitterName(t, place, submitter)}</AppText>
        {` · ${formatMonth(place.publishedAt ?? place.createdAt)}`}
      </AppText>
    </>
  );

  if (!submitter) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={() => navigation.push('UserProfile', { userId: submitter.id })}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
