import { useTranslation } from 'react-i18next';
import ListGroup from '../../common/components/ListGroup';
import { useVisibleOfflineAreas } from '../../explore/hooks/useOfflineAreas';
import RouteRow from './RouteRow';

/** The rows of the Profile tab that need no account. */
export default function GuideRows() {
  const { t } = useTranslation();
  const areas = useVisibleOfflineAreas();

  return (
    <ListGroup>
      <RouteRow
        routeName="OfflineAreas"
        icon="cloud-download"
        title={t('offlineAreas.title')}
        value={areas.length}
      />
      <RouteRow routeName="WidgetsAndShortcuts" icon="apps" title={t('profile.widgets')} />
      <RouteRow routeName="OurImpact" icon="leaf" title={t('profile.ourImpact')} />
    </ListGroup>
  );
}
