import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeVietQrNote } from '@tich/domain/qr/createVietQrPayload';
import { MAX_CODE_NOTE_LENGTH, receiveTermsSchema } from '@tich/domain/schemas/banking';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { MoneyField } from '../../components/MoneyField.js';
import { Sheet } from '../../components/Sheet.js';

export const NO_TERMS = { amount: null, note: '' };

const resolver = zodResolver(receiveTermsSchema);

/** Edits a code's amount and note. What was typed stays when the sheet is dismissed. */
export function ReceiveTermsSheet({ isVisible, hasTerms, onChange, onClose }) {
  const { t } = useTranslation('banking');
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: NO_TERMS });
  const typedNote = useWatch({ control, name: 'note' }).trim();
  const note = normalizeVietQrNote(typedNote);

  function applyTerms(terms) {
    onChange(terms);
    onClose();
  }
  const saveTerms = handleSubmit(({ amount }) => applyTerms({ amount, note }));
  function clearTerms() {
    reset();
    applyTerms(NO_TERMS);
  }

  const footer = (
    <>
      <Button label={t('receive.applyTerms')} onPress={saveTerms} />
      {hasTerms && <Button variant="text" label={t('receive.clearTerms')} onPress={clearTerms} />}
    </>
  );
  return (
    <Sheet isVisible={isVisible} title={t('receive.terms')} onClose={onClose} footer={footer}>
      <FormField
        control={control}
        name="amount"
        component={MoneyField}
        label={t('fields.amount')}
        hint={t('receive.amountHint')}
        autoFocus
      />
      <FormField
        control={control}
        name="note"
        label={t('receive.note')}
        hint={note === typedNote ? undefined : t('receive.noteHint', { note })}
        maxLength={MAX_CODE_NOTE_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={saveTerms}
      />
    </Sheet>
  );
}
