import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignedInAction } from '../../../auth/hooks/useSignedInAction';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import ProgressBar from '../../../common/components/ProgressBar';
import { spacing } from '../../../common/theme/theme';
import { formatDate } from '../../../common/translations/formatters';
import { useIsOwnPlace } from '../../hooks/useIsOwnPlace';
import { useOwnVisitConfirmation } from '../../hooks/useVisitConfirmation';
import ConfirmVisitSheet from './ConfirmVisitSheet';

/** When travellers last confirmed the place, how many saw each impact tag, and "I was here". */
export default function PlaceVisits({ place }) {
  const { t } = useTranslation();
  const isOwnPlace = useIsOwnPlace(place);

  return (
    <Card isPadded={false}>
      {place.visitSummary?.travellerCount > 0 ? (
        <VisitSummary impactTags={place.impactTags} {...place.visitSummary} />
      ) : (
        <ListRow
          icon="footsteps"
          tone="neutral"
          title={t('visits.none')}
          subtitle={t('visits.noneHint')}
        />
      )}
      {!isOwnPlace && <ConfirmVisitButton place={place} />}
    </Card>
  );
}

function VisitSummary({ impactTags, travellerCount, lastConfirmedAt, countsByTag }) {
  const { t } = useTranslation();

  return (
    <>
      <ListRow
        icon="footsteps"
        title={t('visits.confirmedBy', { count: travellerCount })}
        subtitle={t('visits.lastConfirmed', { date: formatDate(lastConfirmedAt) })}
      />
      {impactTags.map((tag) => {
        const label = t(`impactTags.${tag}.label`);
        const count = countsByTag[tag] ?? 0;
        return (
          <View key={tag} style={styles.block}>
            <View style={styles.tagLine}>
              <AppText variant="label" style={styles.tagLabel}>
                {label}
              </AppText>
              <AppText variant="secondary">{t('visits.seenBy', { value: count })}</AppText>
            </View>
            <ProgressBar progress={count / travellerCount} label={label} />
          </View>
        );
      })}
    </>
  );
}

function ConfirmVisitButton({ place }) {
  const { t } = useTranslation();
  const { data: ownConfirmation } = useOwnVisitConfirmation(place.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const handlePress = useSignedInAction(() => setIsConfirming(true));

  return (
    <View style={styles.block}>
      <Button
        label={ownConfirmation ? t('visits.renew') : t('visits.iWasHere')}
        icon="checkmark-circle-outline"
        variant="secondary"
        size="compact"
        onPress={handlePress}
      />
      {ownConfirmation && (
        <AppText variant="secondary" align="center">
          {t('visits.youConfirmed', { date: formatDate(ownConfirmation.confirmedAt) })}
        </AppText>
      )}
      {isConfirming && (
        <ConfirmVisitSheet
          place={place}
          previousTags={ownConfirmation?.impactTags ?? []}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6, paddingHorizontal: 14, paddingBottom: 14 },
  tagLine: { flexDirection: 'row', gap: spacing.sm },
  tagLabel: { flex: 1 },
});
