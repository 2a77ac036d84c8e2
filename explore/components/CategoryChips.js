import { CATEGORIES } from '@wendwell/functions/domain/place';
import { useTranslation } from 'react-i18next';
import Chip from '../../common/components/Chip';
import { CATEGORY_ICONS } from '../../common/theme/categoryIcons';
import { categoryColors } from '../../common/theme/theme';
import { useTheme } from '../../common/theme/useTheme';

/** "All" (null) and one chip for each category. The parent lays them out. */
export default function CategoryChips({ selectedCategory, onChange, isFloating }) {
  const { t } = useTranslation();
  // The category colours are too pale for a light surface.
  const isDark = useTheme().colorScheme === 'dark';

  return [null, ...CATEGORIES].map((category) => (
    <Chip
      key={category}
      role="radio"
      label={category ? t(`categories.${category}`) : t('explore.allCategories')}
      icon={CATEGORY_ICONS[category]}
      iconColor={isDark ? categoryColors[category] : 'text'}
      isFloating={isFloating}
      isSelected={category === selectedCategory}
      onPress={() => onChange(category)}
    />
  ));
}
