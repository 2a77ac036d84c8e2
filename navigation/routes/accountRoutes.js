import GuidelinesScreen from '../../auth/screens/GuidelinesScreen';
import PrivacyScreen from '../../auth/screens/PrivacyScreen';
import ResetPasswordScreen from '../../auth/screens/ResetPasswordScreen';
import SignInScreen from '../../auth/screens/SignInScreen';
import SignUpScreen from '../../auth/screens/SignUpScreen';
import DeleteAccountScreen from '../../profile/screens/DeleteAccountScreen';
import EditProfileScreen from '../../profile/screens/EditProfileScreen';
import SettingsScreen from '../../profile/screens/SettingsScreen';

export const accountRoutes = [
  { name: 'Guidelines', component: GuidelinesScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'SignIn', component: SignInScreen, access: 'guest', isModal: true },
  { name: 'SignUp', component: SignUpScreen, access: 'guest' },
  { name: 'ResetPassword', component: ResetPasswordScreen, access: 'guest' },
  { name: 'EditProfile', component: EditProfileScreen, access: 'member' },
  { name: 'Settings', component: SettingsScreen, access: 'member' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, access: 'member' },
];
