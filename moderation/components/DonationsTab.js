import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import EmptyState from '../../common/components/EmptyState';
import QueryList from '../../common/components/QueryList';
import ScreenFooter from '../../common/components/ScreenFooter';
import SkeletonRows from '../../common/components/SkeletonRows';
import DonationRow from '../../common/donations/DonationRow';
import { useDonations } from '../../common/donations/useDonations';

export default function DonationsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const donationsQuery = useDonations();

  return (
    <>
      <QueryList
        query={donationsQuery}
        skeleton={<SkeletonRows imageSize={36} />}
        emptyState={
          <EmptyState
            icon="earth-outline"
            title={t('moderation.donations.empty')}
            message={t('moderation.donations.emptyMessage')}
          />
        }
        renderItem={({ item: donation }) => (
          <Card isPadded={false} onPress={() => navigation.navigate('EditDonation', { donation })}>
            <DonationRow donation={donation} />
          </Card>
        )}
      />
      <ScreenFooter>
        <Button
          label={t('moderation.donations.add')}
          icon="add"
          onPress={() => navigation.navigate('EditDonation')}
        />
      </ScreenFooter>
    </>
  );
}
