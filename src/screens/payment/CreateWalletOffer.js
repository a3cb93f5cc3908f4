import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { usePhoneWalletCreation } from './usePhoneWalletCreation.js';

export function CreateWalletOffer() {
  const { t } = useTranslation('payment');
  const { createPhoneWallet, isCreating } = usePhoneWalletCreation();
  return (
    <Card>
      <EmptyState
        icon="wallet-plus-outline"
        title={t('walletOffer.title')}
        message={t('walletOffer.message')}
        action={{
          label: t('walletOffer.action'),
          isLoading: isCreating,
          onPress: createPhoneWallet,
        }}
      />
    </Card>
  );
}
