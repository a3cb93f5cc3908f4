import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { useSession } from '../../hooks/useSession.js';
import { WORK_LINKS } from '../profile/workLinks.js';
import { usePhoneWalletCreation } from './usePhoneWalletCreation.js';

/** A link for each of the user's roles, and the offer of a phone wallet to one who has only others. */
export function HomeShortcuts({ wallets }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const { roles } = useSession();
  const { createPhoneWallet, isCreating } = usePhoneWalletCreation();
  const links = WORK_LINKS.filter(({ role }) => roles.includes(role));
  const lacksPhoneWallet = wallets.length > 0 && wallets.every(({ kind }) => kind !== 'phone');
  if (links.length === 0 && !lacksPhoneWallet) return null;

  return (
    <Card isList>
      {links.map(({ routeName, icon }) => (
        <ListRow
          key={routeName}
          icon={icon}
          title={t(`profile:links.${routeName}`)}
          subtitle={t(`home.shortcuts.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
      {lacksPhoneWallet && (
        <ListRow
          icon="wallet-plus-outline"
          title={t('walletOffer.action')}
          subtitle={t('walletOffer.shortMessage')}
          isDisabled={isCreating}
          onPress={createPhoneWallet}
        />
      )}
    </Card>
  );
}
