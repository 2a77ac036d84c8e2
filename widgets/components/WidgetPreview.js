import { View } from 'react-native';
import AppText from '../../common/components/AppText';
import Icon from '../../common/components/Icon';
import Touchable from '../../common/components/Touchable';
import { CATEGORY_ICONS } from '../../common/theme/categoryIcons';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, spacing } from '../../common/theme/theme';

const ICONS_BY_STATE = { noData: 'leaf', noLocation: 'navigate' };

/** A preview of the home screen widget that shows `content`, from buildWidgetSnapshot. */
export default function WidgetPreview({ content, isWide, onPress }) {
  const styles = useStyles();
  const { state, category, color, heading, title, subtitle, detail } = content;
  const badgeSize = isWide ? 56 : 34;

  const badge = (
    <View style={[styles.badge, { width: badgeSize, height: badgeSize, backgroundColor: color }]}>
      <Icon
        name={CATEGORY_ICONS[category] ?? ICONS_BY_STATE[state]}
        size={badgeSize / 2}
        color="onCategory"
      />
    </View>
  );
  const texts = (
    <>
      <AppText variant="tag" color="accent">
        {heading}
      </AppText>
      <AppText variant={isWide ? 'section' : 'row'} numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="secondary" numberOfLines={1}>
        {subtitle}
      </AppText>
    </>
  );

  if (isWide) {
    return (
      <Touchable onPress={onPress} style={[styles.widget, styles.wide]}>
        {badge}
        <View style={styles.wideTexts}>
          {texts}
          {detail !== '' && <AppText variant="secondary">{detail}</AppText>}
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.widget, styles.small]}>
      <View style={styles.smallHeader}>
        {badge}
        <AppText variant="row">{detail}</AppText>
      </View>
      {texts}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  widget: {
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  small: { width: 164, minHeight: 164, gap: 2 },
  smallHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 'auto',
  },
  wide: { minHeight: 120, flexDirection: 'row', alignItems: 'center', gap: 14 },
  wideTexts: { flex: 1, gap: 2 },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
