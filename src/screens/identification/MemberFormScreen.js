import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@tich/domain/phone';
import { memberSchema } from '@tich/domain/schemas/identification';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { Screen } from '../../components/Screen.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useMember } from '../../hooks/useMembers.js';
import { useToast } from '../../hooks/useToast.js';
import { MemberFields } from './MemberFields.js';

function getFormValues(member) {
  return {
    fullName: member?.fullName ?? '',
    phone: member?.phone ? formatPhone(member.phone) : '',
    memberCode: member?.memberCode ?? '',
    serviceLevels: member?.serviceLevels ?? [],
    endDay: member?.endDay ?? null,
  };
}

function MemberForm({ point, member }) {
  const { t } = useTranslation('identification');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(memberSchema),
    defaultValues: getFormValues(member),
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const saving = useCallableMutation(member ? 'updateMember' : 'addMember');

  function closeForm({ fullName }) {
    showToast(t('member.saved', { name: fullName }));
    allowLeaving();
    navigation.goBack();
  }

  const handleSave = handleSubmit((fields) =>
    saving.mutate({ ...fields, pointId: point.id, memberId: member?.id }, { onSuccess: closeForm }),
  );
  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <Button label={t('actions.save')} isLoading={saving.isPending} onPress={handleSave} />
    </>
  );
  return (
    <Screen title={t(member ? 'member.edit' : 'members.add')} footer={footer}>
      <OfflineBanner />
      <MemberFields control={control} point={point} />
    </Screen>
  );
}

/** Edits the member `route.params.memberId`, or adds one without it. */
export function MemberFormScreen({ route, point }) {
  const { t } = useTranslation('identification');
  const { memberId } = route.params;
  const query = useMember(point.id, memberId);
  if (!memberId) return <MemberForm point={point} />;
  return (
    <QueryScreen title={t('member.edit')} query={query}>
      {(member) => <MemberForm point={point} member={member} />}
    </QueryScreen>
  );
}
