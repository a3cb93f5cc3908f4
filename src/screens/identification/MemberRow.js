import { formatPhone } from '@tich/domain/phone';
import { getDayKey } from '@tich/domain/time';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { StatusPill } from '../../components/StatusPill.js';
import { joinDetails } from '../../utils/checkInText.js';

export function MemberRow({ member, ...rowProps }) {
  const { t } = useTranslation('identification');
  const hasEnded = member.validThroughDay < getDayKey(Date.now());
  return (
    <ListRow
      icon={member.card ? 'card-account-details-outline' : 'account-outline'}
      tone={hasEnded ? 'neutral' : 'primary'}
      title={member.fullName}
      subtitle={joinDetails(member.memberCode, member.phone && formatPhone(member.phone))}
      pill={hasEnded ? <StatusPill tone="neutral" label={t('members.ended')} /> : null}
      {...rowProps}
    />
  );
}
