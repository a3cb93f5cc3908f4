import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { StatusPill } from '../../components/StatusPill.js';
import { useWallets } from '../../hooks/useWallets.js';
import { CardBlockRow } from './CardBlockRow.js';
import { CardFace } from './CardFace.js';

/** A linked card and its everyday controls. */
export function LinkedCard({ card }) {
  const { t } = useTranslation('card');
  const navigation = useNavigation();
  const walletId = card.linkedAccount;
  const wallet = useWallets().data?.find(({ id }) => id === walletId);
  return (
    <>
      <CardFace last4={card.last4}>
        {card.status === 'blocked' ? (
          <StatusPill tone="error" icon="lock-outline" label={t('status.blocked')} />
        ) : (
          <AppText color="onDark">{t('walletKinds.card')}</AppText>
        )}
      </CardFace>
      <Card isList>
        <ListRow
          icon="swap-horizontal"
          title={t('move.title')}
          subtitle={wallet && t('move.subtitle', { balance: wallet.balance })}
          onPress={() => navigation.navigate('MoveMoney', { walletId })}
        />
        <ListRow
          icon="speedometer"
          title={t('limits.title')}
          subtitle={wallet && t('limits.subtitle', wallet.cardLimits)}
          onPress={() => navigation.navigate('CardLimits', { walletId })}
        />
        <CardBlockRow
          card={card}
          params={{ cardId: card.id }}
          blockFunctionName="blockCard"
          unblockFunctionName="unblockCard"
        />
      </Card>
    </>
  );
}
