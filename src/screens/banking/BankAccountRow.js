import { describeBankAccount } from '@tich/domain/bankAccounts';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation.js';
import { useToast } from '../../hooks/useToast.js';
import { BankBadge } from './BankBadge.js';

export function BankAccountRow({ account }) {
  const { t } = useTranslation('banking');
  const { showToast, showError } = useToast();
  const name = describeBankAccount(account);
  const hasPendingTransfer = account.pendingTransferCount > 0;
  const deletion = useConfirmedMutation('deleteBankAccount', {
    onSuccess: () => showToast(t('accounts.deleted')),
  });
  const dialog = {
    title: t('accounts.deleteTitle', { name }),
    message: t('accounts.deleteMessage'),
    confirmLabel: t('actions.delete'),
  };

  function deleteAccount() {
    if (hasPendingTransfer) showError('bankAccountInUse');
    else deletion.confirmAndMutate(dialog, { bankAccountId: account.id });
  }

  return (
    <ListRow
      leading={<BankBadge bankBin={account.bankBin} />}
      title={name}
      subtitle={
        <>
          {account.holderName}
          {hasPendingTransfer && (
            <AppText variant="label" color="warning">{`\n${t('accounts.pending')}`}</AppText>
          )}
        </>
      }
      trailing={
        <IconButton
          icon="trash-can-outline"
          color="textMuted"
          label={t('accounts.delete', { name })}
          isDisabled={deletion.isPending}
          onPress={deleteAccount}
        />
      }
    />
  );
}
