import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_AMOUNT, MIN_AMOUNT } from '@tich/domain/schemas/common';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';

/** For each kind of blocker, the route that resolves it and the blocker's field that it takes. */
const STEP_BY_KIND = {
  balance: { icon: 'bank-transfer-out', routeName: 'Withdraw', paramName: 'walletId' },
  smallBalance: { icon: 'bank-transfer-in', routeName: 'Deposit', paramName: 'walletId' },
  frozenBalance: { icon: 'snowflake', routeName: 'FreezeWallets', paramName: 'walletId' },
  operatorFreeze: { icon: 'snowflake', routeName: 'FreezeWallets', paramName: 'walletId' },
  pendingTransfer: {
    icon: 'clock-outline',
    routeName: 'TransactionDetail',
    paramName: 'transactionId',
  },
  receivable: { icon: 'bank-transfer-in', routeName: 'Deposit', paramName: 'walletId' },
  soleAdmin: { icon: 'account-switch-outline', routeName: 'PointAdmins', paramName: 'pointId' },
};

const clampAmount = (amount) => Math.min(Math.max(amount, MIN_AMOUNT), MAX_AMOUNT);

export function DeletionBlockers({ blockers }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  function renderBlocker(blocker) {
    const { amount, name, walletKind } = blocker;
    const kind = blocker.kind === 'balance' && amount < MIN_AMOUNT ? 'smallBalance' : blocker.kind;
    const { icon, routeName, paramName } = STEP_BY_KIND[kind];
    const values = {
      amount,
      name: walletKind ? t(`walletKinds.${walletKind}`) : name,
      minimum: MIN_AMOUNT,
    };
    const params = { [paramName]: blocker[paramName], amount: amount && clampAmount(amount) };
    return (
      <ListRow
        key={`${kind}:${blocker[paramName]}`}
        icon={icon}
        tone="warning"
        title={t(`deletion.blockers.${kind}.title`, values)}
        subtitle={t(`deletion.blockers.${kind}.subtitle`, values)}
        onPress={() => navigation.navigate(routeName, params)}
      />
    );
  }

  return (
    <Card isList title={t('deletion.blockersTitle')}>
      {blockers.map(renderBlocker)}
    </Card>
  );
}
