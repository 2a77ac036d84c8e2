import BlockedPeopleScreen from '../../social/screens/BlockedPeopleScreen';
import FindPeopleScreen from '../../social/screens/FindPeopleScreen';
import FollowListScreen from '../../social/screens/FollowListScreen';
import InviteScreen from '../../social/screens/InviteScreen';
import LinkNotFoundScreen from '../../social/screens/LinkNotFoundScreen';
import NotificationSettingsScreen from '../../social/screens/NotificationSettingsScreen';
import NotificationsScreen from '../../social/screens/NotificationsScreen';
import UserProfileScreen from '../../social/screens/UserProfileScreen';

export const socialRoutes = [
  { name: 'UserProfile', component: UserProfileScreen },
  { name: 'FollowList', component: FollowListScreen },
  { name: 'Invite', component: InviteScreen },
  { name: 'LinkNotFound', component: LinkNotFoundScreen },
  { name: 'FindPeople', component: FindPeopleScreen, access: 'member' },
  { name: 'BlockedPeople', component: BlockedPeopleScreen, access: 'member' },
  { name: 'Notifications', component: NotificationsScreen, access: 'member' },
  { name: 'NotificationSettings', component: NotificationSettingsScreen, access: 'member' },
];
