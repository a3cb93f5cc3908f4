import { isErrorCode } from '@tich/domain/errors';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { useCallableQuery } from '../../hooks/useCallableQuery.js';
import { useSession } from '../../hooks/useSession.js';
import { openAboveTabs } from '../../navigation/openAboveTabs.js';
import { CardFailure } from './CardFailure.js';

/** A printed code selects the card for its holder, and lets a merchant ask the holder to pay. */
export function CardCodeScreen({ navigation, route }) {
  const { t } = useTranslation('card');
  const { payload } = route.params;
  const isMerchant = useSession().roles.includes('merchant');
  const query = useCallableQuery('resolveCardCode', { payload }, { gcTime: 0 });
  const { data: card, error } = query;
  const isCustomersCard = isMerchant && error?.code === 'cardNotOwned';

  useEffect(() => {
    if (card) openAboveTabs(navigation, 'CardScan', { card });
    else if (isCustomersCard) navigation.replace('ChargePrintedCard', { payload });
  }, [card, isCustomersCard, navigation, payload]);

  return (
    <Screen title={t('code.title')}>
      {isErrorCode(error?.code) && !isCustomersCard ? (
        <CardFailure error={error} retry={navigation.goBack} />
      ) : (
        <QueryState
          query={{ ...query, data: undefined, error: isCustomersCard ? null : error }}
          skeleton={<SkeletonList rowCount={1} />}
        />
      )}
    </Screen>
  );
}
