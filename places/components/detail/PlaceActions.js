import { useNavigation } from '@react-navigation/native';
import { normalizeWebUrl } from '@wendwell/functions/domain/url';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSignedInAction } from '../../../auth/hooks/useSignedInAction';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Icon from '../../../common/components/Icon';
import { useShowToast } from '../../../common/components/ToastProvider';
import { useDependencies } from '../../../common/dependencies';
import { spacing } from '../../../common/theme/theme';
import { useIsOwnPlace } from '../../hooks/useIsOwnPlace';
import { useSharePlace } from '../../hooks/useSharePlaces';
import { getDirectionsUrl } from '../../services/placeLinks';

export default function PlaceActions({ place, isPublished }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { browser } = useDependencies();
  const showToast = useShowToast();
  const sharePlace = useSharePlace();
  const handleReport = useSignedInAction(() =>
    navigation.navigate('ReportPlace', { placeId: place.id }),
  );
  const websiteUrl = normalizeWebUrl(place.website);
  const isOwnPlace = useIsOwnPlace(place);

  function handleOpenFailure() {
    showToast({ icon: 'alert-circle', message: t('places.openFailed') });
  }

  return (
    <View style={styles.actions}>
      <ActionTile
        icon="navigate"
        label={t('places.directions')}
        onPress={() =>
          browser.openExternal(getDirectionsUrl(place, Platform.OS)).catch(handleOpenFailure)
        }
      />
      {websiteUrl && (
        <ActionTile
          icon="globe-outline"
          label={t('places.website')}
          onPress={() => browser.openPage(websiteUrl).catch(handleOpenFailure)}
        />
      )}
      {isPublished && (
        <ActionTile
          icon="share-outline"
          label={t('common.share')}
          onPress={() => sharePlace(place)}
        />
      )}
      {isPublished && !isOwnPlace && (
        <ActionTile icon="flag-outline" label={t('places.report')} onPress={handleReport} />
      )}
    </View>
  );
}

function ActionTile({ icon, label, onPress }) {
  return (
    <Card isPadded={false} onPress={onPress} style={styles.tile}>
      <Icon name={icon} color="accent" />
      <AppText variant="tag">{label}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
  },
});
