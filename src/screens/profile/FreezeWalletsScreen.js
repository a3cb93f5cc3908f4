import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { WalletCard } from '../../components/WalletCard.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useToast } from '../../hooks/useToast.js';
import { useToastedRequest } from '../../hooks/useToastedRequest.js';
import { useWallets } from '../../hooks/useWallets.js';
import { CreateWalletOffer } from '../payment/CreateWalletOffer.js';

function WalletFreeze({ wallet }) {
  const { t } = useTranslation('profile');
  const { showError } = useToast();
  const freeze = useCallableMutation('freezeWallet', { onError: showError });
  const { sendRequest, isSubmitting } = useToastedRequest('unfreezeWallet');
  const params = { walletId: wallet.id };
  const otherActor = wallet.frozenBy.find((actor) => actor !== 'owner');

  return (
    <>
      <WalletCard wallet={wallet} />
      <Card isList>
        <SwitchRow
          icon="snowflake"
          title={t('freeze.switch')}
          subtitle={t(`walletKinds.${wallet.kind}`)}
          value={wallet.status === 'frozen'}
          isDisabled={Boolean(otherActor) || freeze.isPending || isSubmitting}
          onChange={(isFrozen) =>
            isFrozen ? freeze.mutate(params) : sendRequest(params, { summary: t('freeze.summary') })
          }
        />
      </Card>
      {otherActor && <Banner tone="warning" message={t(`freeze.frozenBy.${otherActor}`)} />}
    </>
  );
}

export function FreezeWalletsScreen() {
  const { t } = useTranslation('profile');
  return (
    <Screen title={t('links.FreezeWallets')}>
      <Banner message={t('freeze.explanation')} />
      <QueryState query={useWallets()} empty={<CreateWalletOffer />}>
        {(wallets) => wallets.map((wallet) => <WalletFreeze key={wallet.id} wallet={wallet} />)}
      </QueryState>
    </Screen>
  );
}
