import { useTranslation } from 'react-i18next';
import Button from '../../common/components/Button';
import ChipGroup from '../../common/components/ChipGroup';
import ModalSheet from '../../common/components/ModalSheet';
import Field from '../../common/forms/Field';
import ImpactTagChips from '../../places/components/ImpactTagChips';
import CategoryChips from './CategoryChips';

/** `resultCount` is null while there is neither a query nor a filter. */
export default function SearchFilterSheet({ filters, resultCount, onChange, onClose }) {
  const { t } = useTranslation();
  const doneLabel =
    resultCount === null ? t('common.done') : t('search.showResults', { count: resultCount });

  return (
    <ModalSheet
      title={t('search.filters')}
      onClose={onClose}
      footer={<Button label={doneLabel} onPress={onClose} />}
    >
      <Field label={t('placeForm.category')}>
        <ChipGroup>
          <CategoryChips
            selectedCategory={filters.category}
            onChange={(category) => onChange({ ...filters, category })}
          />
        </ChipGroup>
      </Field>
      <Field label={t('placeForm.impact')}>
        <ChipGroup>
          <ImpactTagChips
            selectedTags={filters.impactTags}
            onChange={(impactTags) => onChange({ ...filters, impactTags })}
          />
        </ChipGroup>
      </Field>
    </ModalSheet>
  );
}
