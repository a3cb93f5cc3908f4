import { useWallets } from '../../hooks/useWallets.js';
import { useReaderPointId } from '../card/useReaderLock.js';
import { PaymentAnnouncer } from './PaymentAnnouncer.js';
import { PaymentRequestListener } from './PaymentRequestListener.js';

/** Both sides of a till, on every screen: a merchant's payments and a card holder's approvals. */
export function MerchantListeners() {
  const wallets = useWallets().data ?? [];
  const businessWallet = wallets.find(({ kind }) => kind === 'business');
  const [readerPointId] = useReaderPointId();
  // A phone in reader mode faces other people.
  if (readerPointId) return null;
  return (
    <>
      {businessWallet && <PaymentAnnouncer wallet={businessWallet} />}
      {wallets.some(({ kind }) => kind === 'card') && <PaymentRequestListener />}
    </>
  );
}
