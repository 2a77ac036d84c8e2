import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import ErrorBanner from '../../../common/components/ErrorBanner';
import ListGroup from '../../../common/components/ListGroup';
import ModalSheet from '../../../common/components/ModalSheet';
import OptionRow from '../../../common/components/OptionRow';
import { useShowToast } from '../../../common/components/ToastProvider';
import { playSuccessHaptic } from '../../../common/services/haptics';
import { toggleItem } from '../../../common/services/toggleItem';
import { useConfirmVisit } from '../../hooks/useVisitConfirmation';
import { IMPACT_TAG_ICONS } from '../../services/impactTagIcons';

export default function ConfirmVisitSheet({ place, previousTags, onClose }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const confirmVisit = useConfirmVisit(place.id);
  const [seenTags, setSeenTags] = useState(() =>
    previousTags.filter((tag) => place.impactTags.includes(tag)),
  );

  function handleConfirmed() {
    playSuccessHaptic();
    showToast({ message: t('visits.thanks') });
    onClose();
  }

  const footer = (
    <>
      <ErrorBanner error={confirmVisit.error} />
      <Button
        label={t('visits.confirm')}
        isLoading={confirmVisit.isPending}
        onPress={() => confirmVisit.mutate(seenTags, { onSuccess: handleConfirmed })}
      />
    </>
  );

  return (
    <ModalSheet title={t('visits.iWasHere')} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">{t('visits.intro')}</AppText>
      {place.impactTags.length > 0 && (
        <>
          <AppText variant="label">{t('visits.tagsQuestion')}</AppText>
          <ListGroup>
            {place.impactTags.map((tag) => (
              <OptionRow
                key={tag}
                role="checkbox"
                icon={IMPACT_TAG_ICONS[tag]}
                title={t(`impactTags.${tag}.label`)}
                subtitle={t(`impactTags.${tag}.explanation`)}
                isSelected={seenTags.includes(tag)}
                onPress={() => setSeenTags(toggleItem(seenTags, tag))}
              />
            ))}
          </ListGroup>
        </>
      )}
    </ModalSheet>
  );
}
