import { StyleSheet, View } from 'react-native';
import Icon from '../../../common/components/Icon';
import { CATEGORY_ICONS } from '../../../common/theme/categoryIcons';
import { createThemedStyles } from '../../../common/theme/createThemedStyles';
import { categoryColors, radii } from '../../../common/theme/theme';

const HEAD_SIZE = 40;
const STEM_HEIGHT = 16;

/** A pin whose tip is at the centre of its parent. */
export default function CenterPin({ category }) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={[styles.head, { backgroundColor: categoryColors[category] }]}>
        <Icon name={CATEGORY_ICONS[category]} color="onCategory" />
      </View>
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: HEAD_SIZE + STEM_HEIGHT,
    pointerEvents: 'none',
  },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onPhoto,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  stem: { width: 3, height: STEM_HEIGHT, backgroundColor: colors.text },
}));
