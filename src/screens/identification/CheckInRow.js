import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { StatusPill } from '../../components/StatusPill.js';
import { useFormat } from '../../hooks/useFormat.js';
import {
  getMethodText,
  getOutcome,
  getPersonName,
  getReasonText,
  joinDetails,
} from '../../utils/checkInText.js';
import { METHOD_ICONS, OUTCOME_TONES, PURPOSE_ICONS } from './checkInAppearance.js';

/** One check-in of a list. Its title is the person's name, or with `isOwn` the point's. */
export function CheckInRow({ checkIn, isOwn = false, onPress }) {
  const { t } = useTranslation('identification');
  const { formatTime } = useFormat();
  const { queueNumber } = checkIn;
  const outcome = getOutcome(checkIn);
  const methodIcon = METHOD_ICONS[checkIn.authMethod] ?? 'account-edit-outline';
  const usualDetail = queueNumber ? checkIn.serviceLevel : getMethodText(checkIn, t);
  return (
    <ListRow
      icon={isOwn ? PURPOSE_ICONS[checkIn.purpose] : methodIcon}
      tone="primary"
      title={isOwn ? checkIn.pointName : getPersonName(checkIn, t)}
      subtitle={joinDetails(
        getReasonText(checkIn, t) ?? usualDetail,
        formatTime(checkIn.createdAt),
      )}
      pill={
        <StatusPill
          tone={OUTCOME_TONES[outcome]}
          label={queueNumber ? t('checkIn.number', { queueNumber }) : t(`outcomes.${outcome}`)}
        />
      }
      onPress={onPress}
    />
  );
}
