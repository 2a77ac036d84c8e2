import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import ButtonRow from '../../common/components/ButtonRow';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import ProgressBar from '../../common/components/ProgressBar';
import { getErrorReason } from '../../common/firebase/errors';
import { formatByteCount, formatDate, joinDetails } from '../../common/translations/formatters';
import { getErrorMessage } from '../../common/translations/getErrorMessage';
import { useOfflineAreas } from '../hooks/useOfflineAreas';
import { getAreaByteCount } from '../services/offlineAreaStore';

/** An offline area with the state of its download. Delete shows only with `onDelete`. */
export default function OfflineAreaCard({ area, onOpen, onDelete }) {
  const { t } = useTranslation();
  const download = useOfflineAreas((state) => state.downloadsByAreaId[area.id]);

  return (
    <Card isPadded={false}>
      <ListRow
        icon={area.savedAt ? 'cloud-done' : 'cloud-download'}
        tone={area.savedAt ? 'accent' : 'warning'}
        title={area.name}
        subtitle={joinDetails([
          t('places.count', { count: area.placeIds.length }),
          formatByteCount(getAreaByteCount(area)),
        ])}
        onPress={onOpen}
      />
      <View style={styles.body}>
        {download?.progress === undefined ? (
          <IdleControls area={area} error={download?.error} onDelete={onDelete} />
        ) : (
          <DownloadControls areaId={area.id} progress={download.progress} />
        )}
      </View>
    </Card>
  );
}

function DownloadControls({ areaId, progress }) {
  const { t } = useTranslation();
  const cancelDownload = useOfflineAreas((state) => state.cancelDownload);
  const label = t('offlineAreas.downloading', { percent: Math.round(progress * 100) });

  return (
    <>
      <AppText variant="secondary">{label}</AppText>
      <ProgressBar progress={progress} label={label} />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        size="compact"
        onPress={() => cancelDownload(areaId)}
      />
    </>
  );
}

function IdleControls({ area, error, onDelete }) {
  const { t } = useTranslation();
  const downloadArea = useOfflineAreas((state) => state.downloadArea);

  return (
    <>
      <AppText variant="secondary">
        {area.savedAt
          ? t('offlineAreas.savedOn', { date: formatDate(area.savedAt) })
          : t('offlineAreas.incomplete')}
      </AppText>
      {error && (
        <AppText role="alert" variant="secondary" color="danger">
          {getErrorReason(error) ? getErrorMessage(error) : t('offlineAreas.failed')}
        </AppText>
      )}
      <ButtonRow>
        {onDelete && (
          <Button label={t('common.delete')} variant="danger" size="compact" onPress={onDelete} />
        )}
        <Button
          label={area.savedAt ? t('offlineAreas.update') : t('offlineAreas.resume')}
          variant="secondary"
          size="compact"
          onPress={() => downloadArea(area.id)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: 14, paddingBottom: 14 },
});
