import EditDonationScreen from '../../moderation/screens/EditDonationScreen';
import EditPlaceScreen from '../../moderation/screens/EditPlaceScreen';
import ModeratePlaceScreen from '../../moderation/screens/ModeratePlaceScreen';
import ModerationScreen from '../../moderation/screens/ModerationScreen';

export const moderationRoutes = [
  { name: 'Moderation', component: ModerationScreen, access: 'moderator' },
  { name: 'ModeratePlace', component: ModeratePlaceScreen, access: 'moderator' },
  { name: 'EditPlace', component: EditPlaceScreen, access: 'moderator' },
  { name: 'EditDonation', component: EditDonationScreen, access: 'moderator' },
];
