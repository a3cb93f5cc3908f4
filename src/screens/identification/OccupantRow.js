import { SECOND_MS } from '@tich/domain/time';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useFormat } from '../../hooks/useFormat.js';
import { getStayText, joinDetails } from '../../utils/checkInText.js';

/** A person who is inside, and for how long. Pressing the row records that they have left. */
export function OccupantRow({ visit }) {
  const { t } = useTranslation('identification');
  const { formatRecentTime } = useFormat();
  const nowMs = useCurrentTime(10 * SECOND_MS);
  const exiting = useConfirmedMutation('recordExit');
  const dialog = {
    title: t('today.exitTitle', { name: visit.fullName }),
    message: t('today.exitMessage'),
    confirmLabel: t('today.exitConfirm'),
    isDestructive: false,
  };
  return (
    <ListRow
      icon="account-clock-outline"
      tone="success"
      title={visit.fullName}
      subtitle={joinDetails(
        visit.serviceLevel,
        t('today.since', { time: formatRecentTime(visit.createdAt) }),
        getStayText(nowMs - visit.createdAt, t),
      )}
      isDisabled={exiting.isPending}
      onPress={() =>
        exiting.confirmAndMutate(dialog, { pointId: visit.idPointId, visitId: visit.id })
      }
    />
  );
}
