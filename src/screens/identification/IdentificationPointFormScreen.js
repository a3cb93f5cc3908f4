import { zodResolver } from '@hookform/resolvers/zod';
import { identificationPointSchema } from '@tich/domain/schemas/identification';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { IdentificationPointFields } from './IdentificationPointFields.js';

const NEW_POINT = {
  name: '',
  purpose: 'attendance',
  capacity: null,
  address: '',
  lat: null,
  lng: null,
  serviceLevels: [],
  isMembersOnly: true,
  isListed: null,
  acceptsPoster: null,
  requiresMatch: false,
};

function getFormValues(point) {
  if (!point) return NEW_POINT;
  const entries = Object.keys(NEW_POINT).map((name) => [name, point[name]]);
  return { ...Object.fromEntries(entries), isListed: point.isListedWhenActive };
}

function ArchiveButton({ point, onArchived }) {
  const { t } = useTranslation('identification');
  const archiving = useConfirmedMutation('setIdentificationPointStatus', { onSuccess: onArchived });
  const dialog = {
    title: t('form.archiveTitle', { name: point.name }),
    message: t('form.archiveMessage'),
    confirmLabel: t('form.archiveConfirm'),
  };
  return (
    <Button
      variant="dangerText"
      label={t('form.archive')}
      isLoading={archiving.isPending}
      onPress={() => archiving.confirmAndMutate(dialog, { pointId: point.id, status: 'archived' })}
    />
  );
}

/** Edits `point`, or creates a point without one. */
export function IdentificationPointFormScreen({ navigation, point }) {
  const { t } = useTranslation('identification');
  const form = useForm({
    resolver: zodResolver(identificationPointSchema),
    defaultValues: getFormValues(point),
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function showPoint({ id, isMembersOnly }) {
    allowLeaving();
    const initialTab = isMembersOnly ? 'members' : 'code';
    if (point) navigation.goBack();
    else navigation.replace('IdentificationPoint', { pointId: id, initialTab });
  }

  const saving = useCallableMutation(
    point ? 'updateIdentificationPoint' : 'createIdentificationPoint',
  );
  const handleSave = form.handleSubmit((fields) =>
    saving.mutate({ ...fields, pointId: point?.id }, { onSuccess: showPoint }),
  );
  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <Button
        label={t(point ? 'actions.save' : 'form.create')}
        isLoading={saving.isPending}
        onPress={handleSave}
      />
    </>
  );

  return (
    <Screen title={t(point ? 'form.editTitle' : 'form.newTitle')} footer={footer}>
      <OfflineBanner />
      <IdentificationPointFields form={form} />
      {point?.status === 'active' && (
        <ArchiveButton point={point} onArchived={() => navigation.goBack()} />
      )}
    </Screen>
  );
}
