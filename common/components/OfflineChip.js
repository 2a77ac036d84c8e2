import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function OfflineChip({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="status" aria-live="polite" style={[styles.chip, style]}>
      <Icon name="cloud-offline" size={15} color="warning" />
      <AppText variant="label" color="warning">
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 36,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.warningSurface,
  },
}));
