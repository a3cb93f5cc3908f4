import { useWallets } from '../../hooks/useWallets.js';
import { PaymentAnnouncer } from './PaymentAnnouncer.js';
import { PaymentRequestListener } from './PaymentRequestListener.js';

/** Both sides of a till, on every screen: a merchant's payments and a card holder's approvals. */
export function MerchantListeners() {
  const wallets = useWallets().data ?? [];
  const businessWallet = wallets.find(({ kind }) => kind === 'business');
  return (
    <>
      {businessWallet && <PaymentAnnouncer wallet={businessWallet} />}
      {wallets.some(({ kind }) => kind === 'card') && <PaymentRequestListener />}
    </>
  );
}
