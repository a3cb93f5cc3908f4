import { formatPhone } from '@tich/domain/phone';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { joinDetails } from '../../utils/checkInText.js';
import { MemberRow } from './MemberRow.js';

const formatFields = ({ fullName, memberCode, phone }) => [
  fullName,
  memberCode,
  phone && formatPhone(phone),
];

function describeUpdate(change) {
  const oldValues = formatFields(change.previous);
  return formatFields(change)
    .map((value, index) => value !== oldValues[index] && [oldValues[index], value])
    .filter(Boolean)
    .map(([oldValue, value]) => (oldValue ? `${oldValue} → ${value}` : `+ ${value}`))
    .join('\n');
}

/** A row of a roster: an error with its `cause`, an update with `previous`, or a new member. */
export function RosterPreviewRow({ row }) {
  const { t } = useTranslation('identification');
  if (row.cause) {
    const { rowNumber, value, firstRowNumber } = row;
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="error"
        title={joinDetails(t('import.row', { rowNumber }), row.fullName)}
        subtitle={t(`import.causes.${row.cause}`, { value, firstRowNumber })}
      />
    );
  }
  return row.previous ? (
    <ListRow
      icon="account-edit-outline"
      tone="warning"
      title={row.fullName}
      subtitle={describeUpdate(row)}
    />
  ) : (
    <MemberRow member={row} icon="account-plus-outline" tone="success" />
  );
}
