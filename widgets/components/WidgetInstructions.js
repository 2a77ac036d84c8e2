import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';

const INSTRUCTIONS =
  Platform.OS === 'android'
    ? [
        { name: 'androidHomeScreen', icon: 'apps' },
        { name: 'androidLauncher', icon: 'flash' },
      ]
    : [
        { name: 'iosHomeScreen', icon: 'apps' },
        { name: 'iosLockScreen', icon: 'lock-closed' },
      ];

export default function WidgetInstructions() {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {INSTRUCTIONS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`widgets.instructions.${name}.title`)}
          subtitle={t(`widgets.instructions.${name}.text`)}
        />
      ))}
    </ListGroup>
  );
}
