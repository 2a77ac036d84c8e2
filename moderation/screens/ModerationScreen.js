import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../common/components/Chip';
import ChipRow from '../../common/components/ChipRow';
import Screen from '../../common/components/Screen';
import { formatNumber } from '../../common/translations/formatters';
import DonationsTab from '../components/DonationsTab';
import PlacesTab from '../components/PlacesTab';
import QueueTab from '../components/QueueTab';
import TeamTab from '../components/TeamTab';
import { useQueueCounts } from '../hooks/useModerationQueries';

const TABS = {
  pending: QueueTab,
  reports: QueueTab,
  bookings: QueueTab,
  places: PlacesTab,
  donations: DonationsTab,
  team: TeamTab,
};

export default function ModerationScreen() {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState('pending');
  const { data: countsByTab = {}, refetch: refetchCounts } = useQueueCounts();
  const SelectedTab = TABS[selectedTab];

  function handleTabPress(tab) {
    setSelectedTab(tab);
    refetchCounts();
  }

  return (
    <Screen title={t('moderation.title')} isScrollable={false}>
      <ChipRow role="tablist">
        {Object.keys(TABS).map((tab) => {
          const name = t(`moderation.tabs.${tab}`);
          const label = countsByTab[tab] ? `${name} ${formatNumber(countsByTab[tab])}` : name;
          return (
            <Chip
              key={tab}
              role="tab"
              label={label}
              isSelected={tab === selectedTab}
              onPress={() => handleTabPress(tab)}
            />
          );
        })}
      </ChipRow>
      <SelectedTab key={selectedTab} name={selectedTab} />
    </Screen>
  );
}
