import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import ConfirmSheet from '../../common/components/ConfirmSheet';
import Touchable from '../../common/components/Touchable';
import { formatTimeAgo, joinDetails } from '../../common/translations/formatters';
import PlaceCover from '../../places/components/PlaceCover';
import PlaceStatusTag from '../../places/components/PlaceStatusTag';
import { useWithdrawPlace } from '../hooks/useSubmissions';
import SubmissionSummary from './SubmissionSummary';

export default function SubmissionCard({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}>
        <SubmissionSummary
          cover={<PlaceCover place={place} style={StyleSheet.absoluteFill} />}
          name={place.name}
          details={joinDetails([place.town, formatTimeAgo(place.createdAt)])}
          tag={<PlaceStatusTag status={place.status} />}
        />
      </Touchable>
      {Boolean(place.rejectReason) && (
        <AppText variant="secondary">
          <AppText variant="label">{t('submissions.teamNote')}</AppText> {place.rejectReason}
        </AppText>
      )}
      {place.status === 'pending' && <WithdrawButton placeId={place.id} />}
      {place.status === 'rejected' && (
        <Button
          label={t('submissions.correct')}
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('AddPlace', { rejectedPlace: place })}
        />
      )}
    </Card>
  );
}

function WithdrawButton({ placeId }) {
  const { t } = useTranslation();
  const withdrawal = useWithdrawPlace();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('submissions.withdraw')}
        variant="secondary"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('submissions.withdrawTitle')}
          message={t('submissions.withdrawMessage')}
          confirmLabel={t('submissions.withdrawPlace')}
          isLoading={withdrawal.isPending}
          error={withdrawal.error}
          onConfirm={() => withdrawal.mutate(placeId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
