import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@tich/domain/phone';
import { colleagueSchema } from '@tich/domain/schemas/identification';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormField } from '../../components/FormField.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation.js';
import { useDialog } from '../../hooks/useDialog.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { usePointAdmins } from '../../hooks/useIdentificationPoints.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { joinDetails } from '../../utils/checkInText.js';

function ColleagueForm({ pointId }) {
  const { t } = useTranslation('identification');
  const { showToast } = useToast();
  const { confirm } = useDialog();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(colleagueSchema),
    defaultValues: { phone: '' },
  });
  const adding = useCallableMutation('addPointAdmin', {
    onSuccess({ fullName }) {
      reset();
      showToast(t('admins.added', { name: fullName }));
    },
  });
  useDiscardGuard(formState.isDirty);

  const handleAdd = handleSubmit(async ({ phone }) => {
    const isConfirmed = await confirm({
      title: t('admins.addTitle', { phone: formatPhone(phone) }),
      message: t('admins.addMessage'),
      confirmLabel: t('actions.add'),
    });
    if (isConfirmed) adding.mutate({ pointId, phone });
  });

  return (
    <Card title={t('admins.formTitle')}>
      <FormField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('admins.phoneHint')}
        inputMode="tel"
        onSubmitEditing={handleAdd}
      />
      <ErrorBanner error={adding.error} />
      <Button label={t('admins.add')} isLoading={adding.isPending} onPress={handleAdd} />
    </Card>
  );
}

function AdminRow({ pointId, admin, isRemovable }) {
  const { t } = useTranslation('identification');
  const navigation = useNavigation();
  const isSelf = useSession().user.id === admin.id;
  const removing = useConfirmedMutation('removePointAdmin', {
    onSuccess: () => isSelf && navigation.popToTop(),
  });
  const texts = isSelf ? 'admins.leave' : 'admins.remove';
  const dialog = {
    title: t(`${texts}.title`, { name: admin.fullName }),
    message: t(`${texts}.message`),
    confirmLabel: t(`${texts}.confirm`),
  };
  return (
    <ListRow
      icon="shield-account-outline"
      tone={admin.isRevoked ? 'neutral' : 'primary'}
      title={admin.fullName}
      subtitle={joinDetails(
        formatPhone(admin.phone),
        isSelf && t('admins.you'),
        admin.isRevoked && t('admins.revoked'),
      )}
      trailing={
        isRemovable && (
          <IconButton
            icon={isSelf ? 'logout' : 'account-remove-outline'}
            color="error"
            label={t(`${texts}.label`, { name: admin.fullName })}
            isDisabled={removing.isPending}
            onPress={() => removing.confirmAndMutate(dialog, { pointId, userId: admin.id })}
          />
        )
      }
    />
  );
}

export function PointAdminsScreen({ point }) {
  const { t } = useTranslation('identification');
  const query = usePointAdmins(point.id);
  return (
    <Screen title={t('admins.title')}>
      <QueryState query={query} skeleton={<SkeletonList rowCount={2} />}>
        {(admins) => (
          <Card isList title={point.name}>
            {admins.map((admin) => (
              <AdminRow
                key={admin.id}
                pointId={point.id}
                admin={admin}
                isRemovable={admins.some(({ id, isRevoked }) => id !== admin.id && !isRevoked)}
              />
            ))}
          </Card>
        )}
      </QueryState>
      <AppText variant="caption">{t('admins.hint')}</AppText>
      <ColleagueForm pointId={point.id} />
    </Screen>
  );
}
