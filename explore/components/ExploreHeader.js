import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../common/components/AppText';
import ChipRow from '../../common/components/ChipRow';
import Icon from '../../common/components/Icon';
import IconButton from '../../common/components/IconButton';
import Touchable from '../../common/components/Touchable';
import GradientOverlay from '../../common/illustrations/GradientOverlay';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, sizes, spacing } from '../../common/theme/theme';
import { useTheme } from '../../common/theme/useTheme';
import CategoryChips from './CategoryChips';

/** The search bar and the category filter, floating over the map. */
export default function ExploreHeader({ category, onCategoryChange, onLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <GradientOverlay
        color={colors.background}
        topOpacity={0.85}
        bottomOpacity={0}
        style={styles.shade}
      />
      <View style={styles.searchBar}>
        <Touchable
          onPress={() => navigation.navigate('Search', { category })}
          style={styles.searchButton}
        >
          <Icon name="search" />
          <AppText color="textSecondary" numberOfLines={1} style={styles.placeholder}>
            {t('search.placeholder')}
          </AppText>
        </Touchable>
        <IconButton
          icon="options-outline"
          label={t('search.filters')}
          onPress={() => navigation.navigate('Search', { category, shouldOpenFilters: true })}
        />
      </View>
      <ChipRow>
        <CategoryChips isFloating selectedCategory={category} onChange={onCategoryChange} />
      </ChipRow>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.xs, pointerEvents: 'box-none' },
  shade: { top: 0, bottom: 0 },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  searchButton: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
  },
  placeholder: { flex: 1 },
}));
