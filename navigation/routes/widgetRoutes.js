import WidgetsAndShortcutsScreen from '../../widgets/screens/WidgetsAndShortcutsScreen';

export const widgetRoutes = [{ name: 'WidgetsAndShortcuts', component: WidgetsAndShortcutsScreen }];
