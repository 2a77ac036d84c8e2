import { useTranslation } from 'react-i18next';
import ChipGroup from '../../../common/components/ChipGroup';
import Field from '../../../common/forms/Field';
import { useFormField } from '../../../common/forms/useFormField';
import ImpactTagChips from '../ImpactTagChips';

export default function ImpactTagsField({ control }) {
  const { t } = useTranslation();
  const { value: selectedTags, onChange, error } = useFormField(control, 'impactTags');
  const lastTag = selectedTags.at(-1);
  const hint = lastTag ? t(`impactTags.${lastTag}.explanation`) : t('placeForm.impactHint');

  return (
    <Field label={t('placeForm.impact')} hint={hint} error={error}>
      <ChipGroup>
        <ImpactTagChips selectedTags={selectedTags} onChange={onChange} />
      </ChipGroup>
    </Field>
  );
}
