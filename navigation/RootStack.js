import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsModerator } from '../auth/hooks/useOwnProfile';
import { useRunPendingAction } from '../auth/hooks/usePendingAction';
import { useUserId } from '../auth/hooks/useSession';
import { accountRoutes } from './routes/accountRoutes';
import { bookingRoutes } from './routes/bookingRoutes';
import { moderationRoutes } from './routes/moderationRoutes';
import { placeRoutes } from './routes/placeRoutes';
import { socialRoutes } from './routes/socialRoutes';
import { votingRoutes } from './routes/votingRoutes';
import { widgetRoutes } from './routes/widgetRoutes';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

// A route is `{ name, component, access?, isModal? }`. With `access` it exists only for that role,
// so signing in closes the sign-in screens and signing out closes a member's.
const ROUTES = [
  ...placeRoutes,
  ...accountRoutes,
  ...socialRoutes,
  ...votingRoutes,
  ...bookingRoutes,
  ...moderationRoutes,
  ...widgetRoutes,
];

// A native iOS modal would cover the toasts, so a modal route is a card that slides up.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 280 };

export default function RootStack() {
  const isMember = useUserId() !== null;
  const hasAccess = { guest: !isMember, member: isMember, moderator: useIsModerator() };
  useRunPendingAction();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {ROUTES.filter(({ access }) => !access || hasAccess[access]).map(
        ({ name, component, isModal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isModal ? MODAL_OPTIONS : undefined}
          />
        ),
      )}
    </Stack.Navigator>
  );
}
