import { transactionsQuery } from '@tich/domain/queries/payment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useSession } from '../../hooks/useSession.js';

const POLL_INTERVAL_MS = 5_000;

/** Announces the latest money that has reached the user since this was mounted. */
export function ArrivalBanner() {
  const { t } = useTranslation('banking');
  const { user } = useSession();
  const [from] = useState(() => new Date());
  const { data: [receipt] = [] } = useLiveQuery(
    transactionsQuery,
    { ownerId: user.id, type: 'receive', from },
    { limit: 1, pollMs: POLL_INTERVAL_MS },
  );
  if (!receipt) return null;
  const { amount, counterparty: name, createdAt } = receipt;
  return <Banner tone="success" message={t('receive.arrived', { amount, name, createdAt })} />;
}
