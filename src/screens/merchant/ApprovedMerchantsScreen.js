import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { CATEGORY_ICONS } from '../../constants/icons.js';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation.js';
import { useMerchantApprovals } from '../../hooks/useMerchantApprovals.js';

function ApprovalRow({ approval: { id, point, approvedAt } }) {
  const { t } = useTranslation('merchant');
  const { confirmAndMutate, isPending } = useConfirmedMutation('revokeMerchantApproval');
  const { name, category } = point;
  const dialog = {
    title: t('approvals.question', { name }),
    message: t('approvals.consequence'),
    confirmLabel: t('approvals.confirm'),
  };
  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      title={name}
      subtitle={t('approvals.approvedOn', { approvedAt })}
      trailing={
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('approvals.revoke', { name })}
          isDisabled={isPending}
          onPress={() => confirmAndMutate(dialog, { approvalId: id })}
        />
      }
    />
  );
}

/** Params: the `cardId` and the `walletId` of a linked card. */
export function ApprovedMerchantsScreen({ route }) {
  const { t } = useTranslation('merchant');
  const approvals = useMerchantApprovals(route.params);
  return (
    <Screen title={t('approvals.title')} isScrollable={false}>
      <PagedList
        query={approvals}
        header={approvals.data?.length > 0 && <Banner message={t('approvals.explanation')} />}
        renderItem={(approval) => <ApprovalRow approval={approval} />}
        empty={
          <EmptyState
            icon="store-check-outline"
            title={t('approvals.emptyTitle')}
            message={t('approvals.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
