import { useTranslation } from 'react-i18next';
import Banner from '../../common/components/Banner';

const TEXT_KEYS_BY_PERMISSION = {
  undetermined: { message: 'widgets.location.askMessage', action: 'widgets.location.enable' },
  denied: { message: 'widgets.location.deniedMessage', action: 'common.settings' },
  granted: { message: 'widgets.location.unavailableMessage', action: 'common.retry' },
};

export default function WidgetLocationBanner({ permission, isLocating, onEnable }) {
  const { t } = useTranslation();
  const textKeys = TEXT_KEYS_BY_PERMISSION[permission];

  return (
    <Banner
      icon="navigate"
      tone={permission === 'undetermined' ? 'accent' : 'warning'}
      title={t('widgets.location.title')}
      message={t(isLocating ? 'widgets.location.locating' : textKeys.message)}
      actionLabel={!isLocating && t(textKeys.action)}
      onAction={onEnable}
    />
  );
}
