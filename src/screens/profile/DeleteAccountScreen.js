import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useCallableQuery } from '../../hooks/useCallableQuery.js';
import { useDialog } from '../../hooks/useDialog.js';
import { useSession } from '../../hooks/useSession.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { useToast } from '../../hooks/useToast.js';
import { useToastedRequest } from '../../hooks/useToastedRequest.js';
import { DeletionBlockers } from './DeletionBlockers.js';

const BLOCKER_POLL_MS = 5_000;

const CONSEQUENCES = [
  { name: 'atOnce', icon: 'fingerprint-off', tone: 'error' },
  { name: 'onClosing', icon: 'account-remove-outline', tone: 'error' },
  { name: 'kept', icon: 'archive-outline', tone: 'primary' },
];

function useDeletionRequest(mode) {
  const { t } = useTranslation('profile');
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const signOut = useSignOut();
  const { sendRequest, isSubmitting } = useToastedRequest('requestDeletion');

  async function requestDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.question'),
      message: t(`deletion.${mode}.consequence`),
      confirmLabel: t(`deletion.${mode}.action`),
      isDestructive: true,
    });
    const result = isConfirmed && (await sendRequest({}, { summary: t('links.DeleteAccount') }));
    if (!result) return;
    showToast(result.isDeleted ? t('deletion.deleted') : t('deletion.templatesRemoved'));
    if (result.isDeleted) signOut.mutate({ isRevoked: true });
  }

  return { requestDeletion, isSubmitting };
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const { showToast, showError } = useToast();
  const isRequested = Boolean(useSession().user.deletionRequestedAt);
  const query = useCallableQuery(
    'listDeletionBlockers',
    {},
    { gcTime: 0, pollMs: ({ state }) => state.data?.length > 0 && BLOCKER_POLL_MS },
  );
  const isBlocked = query.data?.length > 0;
  const mode = isBlocked ? 'deferred' : 'immediate';
  const { requestDeletion, isSubmitting } = useDeletionRequest(mode);
  const cancellation = useCallableMutation('cancelDeletion', {
    onSuccess: () => showToast(t('deletion.cancelled')),
    onError: showError,
  });

  const footer = (
    <>
      {!(isRequested && isBlocked) && (
        <Button
          variant="danger"
          label={t(`deletion.${mode}.action`)}
          isDisabled={!query.data}
          isLoading={isSubmitting}
          onPress={requestDeletion}
        />
      )}
      {isRequested && (
        <Button
          variant="secondary"
          label={t('deletion.cancel')}
          isLoading={cancellation.isPending}
          onPress={cancellation.mutate}
        />
      )}
    </>
  );
  return (
    <Screen title={t('links.DeleteAccount')} footer={footer}>
      {isRequested && <Banner tone="warning" message={t('deletion.requested')} />}
      <QueryState query={query} skeleton={<SkeletonList rowCount={1} />}>
        {(blockers) => isBlocked && <DeletionBlockers blockers={blockers} />}
      </QueryState>
      <Card isList>
        {CONSEQUENCES.map(({ name, ...badge }) => (
          <ListRow
            key={name}
            {...badge}
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.text`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
