import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../auth/hooks/useSession';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import ErrorBanner from '../../common/components/ErrorBanner';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import ModalSheet from '../../common/components/ModalSheet';
import { useIsOnline } from '../../common/connectivity/useIsOnline';
import { useDependencies } from '../../common/dependencies';
import { OFFLINE_ERROR } from '../../common/firebase/errors';
import { useRecordUsage } from '../../common/hooks/useRecordUsage';
import { formatByteCount, formatCountry, joinDetails } from '../../common/translations/formatters';
import { usePlaceIndex } from '../../places/hooks/usePlaceIndex';
import { useOfflineAreas } from '../hooks/useOfflineAreas';
import { getAreaTown } from '../services/exploreArea';
import { OFFLINE_AREA_LIMITS, planOfflineArea } from '../services/offlineAreaPlan';
import OfflineAreaCard from './OfflineAreaCard';

export default function SaveAreaSheet({ area, onClose }) {
  const { t } = useTranslation();
  const summaries = usePlaceIndex((index) => index.summaries);
  const [areaId] = useState(() => randomUUID());
  const savedArea = useOfflineAreas(({ areas }) => areas.find(({ id }) => id === areaId));

  return (
    <ModalSheet title={t('offlineAreas.saveThisArea')} onClose={onClose}>
      {savedArea ? (
        <>
          <OfflineAreaCard area={savedArea} />
          <AppText variant="secondary">{t('offlineAreas.whereToFind')}</AppText>
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <AreaOffer
          areaId={areaId}
          area={area}
          plan={planOfflineArea(summaries, area)}
          onClose={onClose}
        />
      )}
    </ModalSheet>
  );
}

function AreaOffer({ areaId, area, plan, onClose }) {
  const { t } = useTranslation();
  const { map } = useDependencies();
  const ownerId = useUserId();
  const isOnline = useIsOnline();
  const recordUsage = useRecordUsage();
  const addArea = useOfflineAreas((state) => state.addArea);
  const { places, isWithinLimits, placeByteCount, mapByteCount } = plan;

  if (!isWithinLimits || places.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="scan-outline"
        tone="warning"
        title={isWithinLimits ? t('offlineAreas.noPlaces') : t('offlineAreas.tooLarge')}
        message={t('offlineAreas.limits', OFFLINE_AREA_LIMITS)}
        actionLabel={t('offlineAreas.backToMap')}
        onAction={onClose}
      />
    );
  }

  const name = getAreaTown(places, area) ?? formatCountry(places[0].countryCode);

  function handleDownload() {
    recordUsage('areaSaved');
    addArea({ ...area, id: areaId, name, ownerId });
  }

  return (
    <>
      <AppText color="textSecondary">{t('offlineAreas.intro')}</AppText>
      <ListGroup>
        <ListRow
          icon="location"
          title={joinDetails([name, t('places.count', { count: places.length })])}
          subtitle={t('offlineAreas.estimate', { size: formatByteCount(placeByteCount) })}
        />
        {map.isAvailable && (
          <ListRow
            icon="map"
            title={t('offlineAreas.streetMap')}
            subtitle={t('offlineAreas.estimate', { size: formatByteCount(mapByteCount) })}
          />
        )}
      </ListGroup>
      {!isOnline && <ErrorBanner error={OFFLINE_ERROR} />}
      <Button
        label={t('offlineAreas.download')}
        icon="cloud-download-outline"
        disabled={!isOnline}
        onPress={handleDownload}
      />
    </>
  );
}
