import { IMPACT_TAGS } from '@wendwell/functions/domain/place';
import { useTranslation } from 'react-i18next';
import Chip from '../../common/components/Chip';
import { toggleItem } from '../../common/services/toggleItem';

/** One selectable chip for each impact tag. The parent lays them out. */
export default function ImpactTagChips({ selectedTags, isSelectedFirst, onChange }) {
  const { t } = useTranslation();
  const tags = isSelectedFirst ? [...new Set([...selectedTags, ...IMPACT_TAGS])] : IMPACT_TAGS;

  return tags.map((tag) => {
    const isSelected = selectedTags.includes(tag);
    return (
      <Chip
        key={tag}
        role="checkbox"
        label={t(`impactTags.${tag}.label`)}
        icon={isSelected ? 'checkmark' : undefined}
        isSelected={isSelected}
        onPress={() => onChange(toggleItem(selectedTags, tag))}
      />
    );
  });
}
