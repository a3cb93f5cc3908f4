import { zodResolver } from '@hookform/resolvers/zod';
import { POINT_PURPOSES } from '@tich/domain/identification';
import { adminRequestSchema } from '@tich/domain/schemas/identification';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormField } from '../../components/FormField.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRoleRequest } from '../../hooks/useIdentificationPoints.js';
import { useSession } from '../../hooks/useSession.js';
import { PURPOSE_ICONS } from './checkInAppearance.js';

function RequestForm({ request }) {
  const { t } = useTranslation('identification');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(adminRequestSchema),
    defaultValues: { organization: request?.organization ?? '' },
  });
  const sending = useCallableMutation('requestAdminRole');
  const handleSend = handleSubmit((fields) => sending.mutate(fields));
  useDiscardGuard(formState.isDirty);

  const footer = (
    <>
      <ErrorBanner error={sending.error} />
      <Button label={t('request.send')} isLoading={sending.isPending} onPress={handleSend} />
    </>
  );
  return (
    <Screen title={t('request.title')} footer={footer}>
      <OfflineBanner />
      {['declined', 'revoked'].includes(request?.status) && (
        <Banner
          tone="warning"
          message={[t(`request.${request.status}`), request.reason].filter(Boolean).join('\n')}
        />
      )}
      <Card>
        <AppText color="textMuted">{t('request.introduction')}</AppText>
        <FormField
          control={control}
          name="organization"
          label={t('request.organization')}
          hint={t('request.organizationHint')}
          autoCapitalize="words"
          onSubmitEditing={handleSend}
        />
      </Card>
      <Card isList title={t('request.usesTitle')}>
        {POINT_PURPOSES.map((purpose) => (
          <ListRow
            key={purpose}
            icon={PURPOSE_ICONS[purpose]}
            tone="accent"
            title={t(`purposes.${purpose}`)}
            subtitle={t(`purposeHints.${purpose}`)}
          />
        ))}
      </Card>
    </Screen>
  );
}

function PendingRequest({ request }) {
  const { t } = useTranslation('identification');
  const { formatRecentTime } = useFormat();
  return (
    <>
      <EmptyState
        icon="clock-outline"
        tone="warning"
        title={t('request.pendingTitle')}
        message={t('request.pendingMessage')}
      />
      <Card isList>
        <DetailRow label={t('request.organization')} value={request.organization} />
        <DetailRow label={t('request.sentAt')} value={formatRecentTime(request.createdAt)} />
      </Card>
    </>
  );
}

export function AdminRequestScreen({ navigation }) {
  const { t } = useTranslation('identification');
  const { roles } = useSession();
  const query = useRoleRequest();

  if (roles.includes('pointAdmin')) {
    return (
      <Screen title={t('request.title')}>
        <EmptyState
          icon="check-decagram-outline"
          tone="success"
          title={t('request.grantedTitle')}
          message={t('request.grantedMessage')}
          action={{
            label: t('request.openPoints'),
            onPress: () => navigation.replace('IdentificationPoints'),
          }}
        />
      </Screen>
    );
  }
  // A granted request still shows as pending until the role reaches the session's token.
  if (query.data !== undefined && !['pending', 'granted'].includes(query.data?.status)) {
    return <RequestForm request={query.data} />;
  }
  return (
    <Screen title={t('request.title')}>
      <QueryState query={query}>
        {(request) => (request.createdAt ? <PendingRequest request={request} /> : <SkeletonList />)}
      </QueryState>
    </Screen>
  );
}
