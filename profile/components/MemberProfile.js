import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsModerator } from '../../auth/hooks/useOwnProfile';
import { userKeys } from '../../auth/services/profileService';
import NextBookingCard from '../../bookings/components/NextBookingCard';
import ListGroup from '../../common/components/ListGroup';
import Screen from '../../common/components/Screen';
import { useRefetchOnFocus } from '../../common/hooks/useRefetchOnFocus';
import { useFavouriteSummariesQuery } from '../../places/hooks/useFavourites';
import SubmissionsBadge from '../../submissions/components/SubmissionsBadge';
import { submissionKeys } from '../../submissions/services/submissionService';
import GuideRows from './GuideRows';
import ProfileHeader from './ProfileHeader';
import RouteRow from './RouteRow';

export default function MemberProfile() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isModerator = useIsModerator();
  const { data: favourites } = useFavouriteSummariesQuery();
  useRefetchOnFocus(userKeys.all);
  useRefetchOnFocus(submissionKeys.all);

  return (
    <Screen onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <ProfileHeader />
      <NextBookingCard />
      {isModerator && (
        <ListGroup>
          <RouteRow
            routeName="Moderation"
            icon="shield-checkmark"
            title={t('profile.moderation')}
            subtitle={t('profile.moderationHint')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <RouteRow
          routeName="Favourites"
          icon="heart"
          title={t('favourites.title')}
          value={favourites?.length}
        />
        <RouteRow
          routeName="MySubmissions"
          icon="location"
          title={t('submissions.title')}
          accessory={<SubmissionsBadge />}
        />
        <RouteRow routeName="MyBookings" icon="calendar" title={t('bookings.myBookings')} />
      </ListGroup>
      <GuideRows />
      <ListGroup>
        <RouteRow
          routeName="NotificationSettings"
          icon="notifications"
          title={t('profile.notifications')}
        />
        <RouteRow routeName="Settings" icon="settings" title={t('profile.settings')} />
      </ListGroup>
    </Screen>
  );
}
