import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import EmptyState from '../../common/components/EmptyState';
import ListGroup from '../../common/components/ListGroup';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import SectionHeader from '../../common/components/SectionHeader';
import Skeleton from '../../common/components/Skeleton';
import SkeletonRows from '../../common/components/SkeletonRows';
import StaleDataNotice from '../../common/components/StaleDataNotice';
import DonationRow from '../../common/donations/DonationRow';
import { useDonations } from '../../common/donations/useDonations';
import GradientOverlay from '../../common/illustrations/GradientOverlay';
import LandscapeIllustration from '../../common/illustrations/LandscapeIllustration';
import { radii, spacing, themes } from '../../common/theme/theme';
import DonationTotalsCard from '../components/DonationTotalsCard';

export default function OurImpactScreen() {
  const { t } = useTranslation();
  const donationsQuery = useDonations();
  const skeleton = (
    <>
      <Skeleton height={200} radius={radii.card} />
      <SkeletonRows rowCount={3} imageSize={36} />
    </>
  );

  return (
    <Screen title={t('impact.title')} onRefresh={donationsQuery.refetch}>
      <PledgeCard />
      <StaleDataNotice query={donationsQuery} />
      <QueryContent query={donationsQuery} skeleton={skeleton} errorTitle={t('impact.loadFailed')}>
        {(donations) => <DonationReport donations={donations} />}
      </QueryContent>
    </Screen>
  );
}

function PledgeCard() {
  const { t } = useTranslation();
  return (
    <View style={styles.pledge}>
      <LandscapeIllustration variant="dawn" />
      <GradientOverlay
        color={themes.dark.colors.accentSurface}
        topOpacity={0}
        bottomOpacity={1}
        style={styles.shade}
      />
      <View accessible style={styles.pledgeTexts}>
        <AppText variant="display" color="onPhoto" style={styles.share}>
          {t('impact.share')}
        </AppText>
        <AppText variant="bodyStrong" color="onPhoto">
          {t('impact.pledge')}
        </AppText>
      </View>
    </View>
  );
}

function DonationReport({ donations }) {
  const { t } = useTranslation();
  if (donations.length === 0) {
    return (
      <EmptyState
        icon="earth-outline"
        title={t('impact.empty')}
        message={t('impact.emptyMessage')}
      />
    );
  }
  return (
    <>
      <DonationTotalsCard donations={donations} />
      <SectionHeader title={t('impact.donations')} />
      <ListGroup>
        {donations.map((donation) => (
          <DonationRow key={donation.id} donation={donation} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  pledge: { overflow: 'hidden', borderRadius: radii.card },
  shade: { top: 40, bottom: 0 },
  pledgeTexts: { padding: spacing.lg, paddingTop: 108 },
  share: { fontSize: 46, lineHeight: 54 },
});
