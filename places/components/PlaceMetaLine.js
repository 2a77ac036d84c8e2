import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Icon from '../../common/components/Icon';
import { CATEGORY_ICONS } from '../../common/theme/categoryIcons';
import { joinDetails } from '../../common/translations/formatters';

/** "Stay · Ubud · 1.2 km": the category with its icon, then the non-empty `details`. */
export default function PlaceMetaLine({ category, details }) {
  const { t } = useTranslation();

  return (
    <View style={styles.line}>
      <Icon name={CATEGORY_ICONS[category]} size={14} color="textSecondary" style={styles.icon} />
      <AppText variant="secondary" style={styles.text}>
        {joinDetails([t(`categories.${category}`), ...details])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', gap: 5 },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
});
