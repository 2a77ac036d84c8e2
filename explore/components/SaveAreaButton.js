import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../common/components/IconButton';
import SaveAreaSheet from './SaveAreaSheet';

export default function SaveAreaButton({ area }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="cloud-download-outline"
        iconSize={24}
        color="accent"
        label={t('offlineAreas.saveThisArea')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SaveAreaSheet area={area} onClose={() => setIsOpen(false)} />}
    </>
  );
}
