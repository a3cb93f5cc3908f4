import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { CATEGORY_ICONS } from '../../constants/icons.js';

const ICON_BY_PAYEE_KIND = { wallet: 'account-outline', bank: 'bank-outline', foreign: 'earth' };

/** The payee under the name that Tích or the bank holds, never the one written in the code. */
export function PayeeCard({ payee }) {
  const { t } = useTranslation('payment');
  return (
    <Card isList>
      <ListRow
        icon={CATEGORY_ICONS[payee.category] ?? ICON_BY_PAYEE_KIND[payee.kind]}
        tone="accent"
        title={payee.name}
        subtitle={payee.detail}
        trailing={
          <View accessible role="img" aria-label={t('confirm.verified')}>
            <Icon name="check-decagram" color="success" />
          </View>
        }
      />
    </Card>
  );
}
