import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../common/components/Icon';
import { typography } from '../common/theme/theme';
import { useTheme } from '../common/theme/useTheme';
import ExploreScreen from '../explore/screens/ExploreScreen';
import ProfileScreen from '../profile/screens/ProfileScreen';
import { useUnreadBadge } from '../social/hooks/useNotifications';
import SocialScreen from '../social/screens/SocialScreen';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;

function getTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={25} color={color} />
    ),
  };
}

export default function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadBadge = useUnreadBadge();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarBadgeStyle: {
          end: -10,
          backgroundColor: colors.accent,
          color: colors.onAccent,
          fontFamily: typography.tag.fontFamily,
          fontSize: typography.tag.fontSize,
        },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tag,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Explore"
        component={ExploreScreen}
        options={getTabOptions(t('tabs.explore'), 'compass')}
      />
      <Tab.Screen
        name="Social"
        component={SocialScreen}
        options={{ ...getTabOptions(t('tabs.social'), 'people'), tabBarBadge: unreadBadge }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions(t('tabs.profile'), 'person-circle')}
      />
    </Tab.Navigator>
  );
}
