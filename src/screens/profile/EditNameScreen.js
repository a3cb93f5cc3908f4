import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { nameFormSchema } from '@tich/domain/schemas/profile';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { Screen } from '../../components/Screen.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useDocumentUpdate } from '../../hooks/useDocumentUpdate.js';
import { useSession } from '../../hooks/useSession.js';
import { NameField } from '../account/NameField.js';

const resolver = zodResolver(nameFormSchema);

export function EditNameScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { id, fullName } = useSession().user;
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { fullName } });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const update = useDocumentUpdate(`users/${id}`);

  function leaveScreen() {
    allowLeaving();
    navigation.goBack();
  }
  const saveName = handleSubmit((values) => update.mutate(values, { onSuccess: leaveScreen }));

  return (
    <Screen
      title={t('links.EditName')}
      footer={<Button label={t('actions.save')} isLoading={update.isPending} onPress={saveName} />}
    >
      <Card>
        <NameField control={control} onSubmit={saveName} />
      </Card>
      <ErrorBanner error={update.error} />
    </Screen>
  );
}
