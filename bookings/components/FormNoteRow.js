import { BOOKING_LIMITS } from '@wendwell/functions/domain/booking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../common/components/Button';
import ListRow from '../../common/components/ListRow';
import ModalSheet from '../../common/components/ModalSheet';
import TextField from '../../common/forms/TextField';
import { useFormField } from '../../common/forms/useFormField';
import FormRow from './FormRow';

/** A ListGroup row that edits the field `note` in a sheet, and calls `onSave(note)` when it closes. */
export default function FormNoteRow({ control, title, placeholder, onSave }) {
  const { t } = useTranslation();
  const field = useFormField(control, 'note');
  const [isEditing, setIsEditing] = useState(false);
  const note = field.value.trim();

  function handleClose() {
    setIsEditing(false);
    onSave(note);
  }

  return (
    <FormRow field={field}>
      <ListRow
        icon="chatbubble"
        title={title}
        subtitle={note}
        value={note ? null : t('common.optional')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ModalSheet
          title={title}
          onClose={handleClose}
          footer={<Button label={t('common.done')} onPress={handleClose} />}
        >
          <TextField
            label={t('bookings.yourNote')}
            placeholder={placeholder}
            multiline
            autoFocus
            characterLimit={BOOKING_LIMITS.noteMax}
            value={field.value}
            error={field.error}
            onChangeText={field.onChange}
          />
        </ModalSheet>
      )}
    </FormRow>
  );
}
