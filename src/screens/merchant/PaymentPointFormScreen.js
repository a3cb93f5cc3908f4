import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PAYMENT_POINT_CATEGORIES } from '@tich/domain/points';
import { paymentPointSchema } from '@tich/domain/schemas/merchant';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChoiceField } from '../../components/ChoiceField.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormField } from '../../components/FormField.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { PointFields } from '../../components/PointFields.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { Screen } from '../../components/Screen.js';
import { CATEGORY_ICONS } from '../../constants/icons.js';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { usePaymentPoint, useSavePaymentPoint } from '../../hooks/usePaymentPoints.js';

const NEW_POINT = { name: '', category: 'store', address: '', lat: null, lng: null };

function ArchiveButton({ point, onArchived }) {
  const { t } = useTranslation('merchant');
  const archiving = useConfirmedMutation('setPaymentPointStatus', { onSuccess: onArchived });
  const dialog = {
    title: t('point.archiveTitle', { name: point.name }),
    message: t('point.archiveMessage'),
    confirmLabel: t('point.archiveConfirm'),
  };
  return (
    <Button
      variant="dangerText"
      label={t('point.archive')}
      isLoading={archiving.isPending}
      onPress={() => archiving.confirmAndMutate(dialog, { pointId: point.id, status: 'archived' })}
    />
  );
}

function PaymentPointForm({ point, navigation }) {
  const { t } = useTranslation('merchant');
  const { name, category, address, lat, lng } = point ?? NEW_POINT;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(paymentPointSchema),
    defaultValues: { name, category, address, lat, lng },
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const saving = useSavePaymentPoint(point?.id);

  const showTill = (pointId) => {
    allowLeaving();
    navigation.popTo('Till', { pointId });
  };
  const handleSave = handleSubmit((fields) => saving.mutate(fields, { onSuccess: showTill }));
  const categoryOptions = PAYMENT_POINT_CATEGORIES.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <Button
        label={point ? t('actions.save') : t('point.create')}
        isLoading={saving.isPending}
        onPress={handleSave}
      />
    </>
  );
  return (
    <Screen title={point ? t('point.editTitle') : t('point.newTitle')} footer={footer}>
      <OfflineBanner />
      <Card>
        <PointFields control={control}>
          <FormField
            control={control}
            name="category"
            component={ChoiceField}
            label={t('point.category')}
            options={categoryOptions}
          />
        </PointFields>
      </Card>
      {point?.status === 'active' && (
        <ArchiveButton point={point} onArchived={() => navigation.goBack()} />
      )}
    </Screen>
  );
}

export function PaymentPointFormScreen({ route, navigation }) {
  const { t } = useTranslation('merchant');
  const pointId = route.params?.pointId;
  const query = usePaymentPoint(pointId);
  if (!pointId) return <PaymentPointForm navigation={navigation} />;
  return (
    <QueryScreen title={t('point.editTitle')} query={query}>
      {(point) => <PaymentPointForm point={point} navigation={navigation} />}
    </QueryScreen>
  );
}
