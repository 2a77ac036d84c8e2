import { useTranslation } from 'react-i18next';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import { useOpenExplore } from '../../common/hooks/useOpenExplore';
import { CATEGORY_ICONS } from '../../common/theme/categoryIcons';

const EXAMPLE_TOWNS_BY_CATEGORY = { restaurant: 'Ubud', accommodation: 'Kyoto', activity: 'Cusco' };

/** What to say. A tap opens Explore as the phrase would. */
export default function VoicePhrases() {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();

  return (
    <ListGroup>
      <ListRow
        icon="navigate"
        title={t('shortcuts.phrases.nearby')}
        onPress={() => openExplore({ nearby: true })}
      />
      {Object.entries(EXAMPLE_TOWNS_BY_CATEGORY).map(([category, town]) => (
        <ListRow
          key={category}
          icon={CATEGORY_ICONS[category]}
          title={t(`shortcuts.phrases.${category}`, { town })}
          onPress={() => openExplore({ category, locationQuery: town })}
        />
      ))}
    </ListGroup>
  );
}
