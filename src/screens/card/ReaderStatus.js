import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';

/** Says that the reader is ready, with today's count from `summary` once it has loaded. */
export function ReaderStatus({ point, summary, onPress }) {
  const { t } = useTranslation('card');
  const counts = summary && {
    ...summary,
    memberCount: summary.presentCount + summary.absentCount + summary.excusedCount,
  };
  return (
    <Card isList>
      <ListRow
        icon="contactless-payment"
        tone="success"
        title={t('reader.ready')}
        subtitle={counts && t(`reader.counts.${point.purpose}`, counts)}
        onPress={onPress}
      />
    </Card>
  );
}
