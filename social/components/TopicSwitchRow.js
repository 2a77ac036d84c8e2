import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import ListRow from '../../common/components/ListRow';
import { useToastOnError } from '../../common/hooks/useToastOnError';
import { useTheme } from '../../common/theme/useTheme';
import { useSettingsMutation } from '../hooks/useSettings';
import { setTopicEnabled } from '../services/settingsService';

const TOPIC_ICONS = { following: 'people', submissions: 'location', bookings: 'calendar' };

export default function TopicSwitchRow({ topic, isEnabled }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const handleError = useToastOnError();
  const { mutate, isPending, variables } = useSettingsMutation(setTopicEnabled);
  const title = t(`notifications.topics.${topic}.title`);

  return (
    <ListRow
      icon={TOPIC_ICONS[topic]}
      title={title}
      subtitle={t(`notifications.topics.${topic}.description`)}
      accessory={
        <Switch
          aria-label={title}
          value={isPending ? variables.isEnabled : isEnabled}
          onValueChange={(value) => mutate({ topic, isEnabled: value }, { onError: handleError })}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          thumbColor={colors.onPhoto}
        />
      }
    />
  );
}
