import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField.js';

export function NameField({ control, onSubmit }) {
  const { t } = useTranslation('account');
  return (
    <FormField
      control={control}
      name="fullName"
      label={t('name.label')}
      hint={t('name.hint')}
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
