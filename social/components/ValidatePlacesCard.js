import { useNavigation } from '@react-navigation/native';
import { getMissingPlaceCount, VOTER_MIN_PLACE_COUNT } from '@wendwell/functions/domain/voting';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOwnProfile } from '../../auth/hooks/useOwnProfile';
import { userKeys } from '../../auth/services/profileService';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Icon from '../../common/components/Icon';
import TextButton from '../../common/components/TextButton';
import Touchable from '../../common/components/Touchable';
import { useRefetchOnFocus } from '../../common/hooks/useRefetchOnFocus';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, sizes, spacing } from '../../common/theme/theme';

/** Opens the Voting Queue for a voter, and shows anyone else their progress towards voting. */
export default function ValidatePlacesCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: profile } = useOwnProfile();
  useRefetchOnFocus(userKeys.all);
  const missingCount = getMissingPlaceCount(profile?.publishedPlaceCount ?? 0);
  const isVoter = missingCount === 0;
  const placeCount = VOTER_MIN_PLACE_COUNT - missingCount;
  const status = isVoter ? t('voting.canVote') : t('voting.addMore', { count: missingCount });

  const heading = (
    <>
      <View style={styles.tile}>
        <Icon name="shield-checkmark" color="onAccent" />
      </View>
      <View style={styles.texts}>
        <AppText variant="row">{t('voting.title')}</AppText>
        <AppText variant="secondary">{profile ? status : t('voting.summary')}</AppText>
      </View>
    </>
  );

  return (
    <Card style={styles.card}>
      {isVoter ? (
        <Touchable onPress={() => navigation.navigate('VotingQueue')} style={styles.heading}>
          {heading}
          <Icon name="chevron-forward" size={18} color="accent" />
        </Touchable>
      ) : (
        <View style={styles.heading}>
          {heading}
          {profile && (
            <AppText
              variant="bodyStrong"
              color="accent"
            >{`${placeCount} / ${VOTER_MIN_PLACE_COUNT}`}</AppText>
          )}
        </View>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('voting.progress')}
        aria-valuemin={0}
        aria-valuemax={VOTER_MIN_PLACE_COUNT}
        aria-valuenow={placeCount}
        style={styles.segments}
      >
        {Array.from({ length: VOTER_MIN_PLACE_COUNT }, (_, index) => (
          <View key={index} style={[styles.segment, index >= placeCount && styles.emptySegment]} />
        ))}
      </View>
      <TextButton
        label={t('voting.howItWorks')}
        onPress={() => navigation.navigate('HowVotingWorks')}
        style={styles.link}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, backgroundColor: colors.accentSurface },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  emptySegment: { opacity: 0.18 },
  link: { alignSelf: 'flex-start' },
}));
