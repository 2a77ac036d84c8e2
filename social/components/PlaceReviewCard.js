import { normalizeWebUrl } from '@wendwell/functions/domain/url';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Touchable from '../../common/components/Touchable';
import { useDependencies } from '../../common/dependencies';
import { useToastOnError } from '../../common/hooks/useToastOnError';
import { sizes, spacing } from '../../common/theme/theme';
import ImpactTagList from '../../places/components/ImpactTagList';
import PlaceMetaLine from '../../places/components/PlaceMetaLine';
import PlaceMiniMap from '../../places/components/PlaceMiniMap';
import PlacePhotoPager from '../../places/components/PlacePhotoPager';
import PlaceSubmitter from '../../places/components/detail/PlaceSubmitter';
import { formatFullAddress, formatTownAndCountry } from '../../places/services/placeFormatters';

/** Everything that a voter or a moderator needs to judge `place`. */
export default function PlaceReviewCard({ place }) {
  const { t } = useTranslation();
  const photoHeight = Math.min(240, useWindowDimensions().height * 0.29);

  return (
    <Card isPadded={false}>
      <PlacePhotoPager key={place.photoUrls.join()} place={place} height={photoHeight} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {place.name}
          </AppText>
          <PlaceMetaLine category={place.category} details={[formatTownAndCountry(place)]} />
        </View>
        <ImpactTagList impactTags={place.impactTags} />
        <AppText selectable>{place.description}</AppText>
        <PlaceMiniMap place={place} height={120} />
        <AppText variant="secondary" selectable>
          {formatFullAddress(place)}
        </AppText>
        <SubmittedLink label={t('places.website')} url={normalizeWebUrl(place.website)} />
        <SubmittedLink label={t('voting.bookingLink')} url={normalizeWebUrl(place.partnerUrl)} />
        <PlaceSubmitter place={place} />
      </View>
    </Card>
  );
}

/** Shows the whole URL, because it has not been reviewed yet. */
function SubmittedLink({ label, url }) {
  const { browser } = useDependencies();
  const showError = useToastOnError();
  if (!url) return null;

  return (
    <Touchable
      role="link"
      onPress={() => browser.openPage(url).catch(showError)}
      style={styles.link}
    >
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="label" color="accent">
        {url}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  heading: { gap: 2 },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
