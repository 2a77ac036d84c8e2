import { useTranslation } from 'react-i18next';
import { useGoBack } from '../hooks/useGoBack';
import IconButton from './IconButton';

/** A back chevron, or a close cross when `isClose` is true. */
export default function BackButton({ isClose, ...iconButtonProps }) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-back'}
      iconSize={24}
      label={isClose ? t('common.close') : t('common.back')}
      onPress={goBack}
      {...iconButtonProps}
    />
  );
}
