import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow } from '../../components/DetailRow.js';
import { PagedList } from '../../components/PagedList.js';
import { Sheet } from '../../components/Sheet.js';
import { useFormat } from '../../hooks/useFormat.js';
import {
  getMethodText,
  getOutcome,
  getPersonName,
  getReasonText,
  getStayText,
} from '../../utils/checkInText.js';
import { CheckInRow } from './CheckInRow.js';

function CheckInSheet({ checkIn, onClose }) {
  const { t } = useTranslation('identification');
  const { formatDateTime } = useFormat();
  const valueByField = {
    fullName: getPersonName(checkIn, t),
    memberCode: checkIn.memberCode,
    result: t(`outcomes.${getOutcome(checkIn)}`),
    reason: getReasonText(checkIn, t),
    queueNumber: checkIn.queueNumber,
    serviceLevel: checkIn.serviceLevel,
    stay: checkIn.durationMs && getStayText(checkIn.durationMs, t),
    time: formatDateTime(checkIn.createdAt),
    method: getMethodText(checkIn, t),
  };
  return (
    <Sheet isVisible title={checkIn.pointName} onClose={onClose}>
      <View>
        {Object.entries(valueByField)
          .filter(([, value]) => value)
          .map(([field, value]) => (
            <DetailRow key={field} label={t(`fields.${field}`)} value={value} />
          ))}
      </View>
    </Sheet>
  );
}

/** A PagedList of check-ins under their days. Pressing one shows its details. */
export function CheckInList({ isOwn, hasDayTitles = true, ...listProps }) {
  const { formatDay } = useFormat();
  const [openCheckIn, setOpenCheckIn] = useState(null);
  return (
    <>
      {openCheckIn && <CheckInSheet checkIn={openCheckIn} onClose={() => setOpenCheckIn(null)} />}
      <PagedList
        getSectionTitle={hasDayTitles ? ({ createdAt }) => formatDay(createdAt) : undefined}
        renderItem={(checkIn) => (
          <CheckInRow checkIn={checkIn} isOwn={isOwn} onPress={() => setOpenCheckIn(checkIn)} />
        )}
        {...listProps}
      />
    </>
  );
}
