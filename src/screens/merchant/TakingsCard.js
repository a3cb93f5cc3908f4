import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FittedText } from '../../components/FittedText.js';
import { GradientCard } from '../../components/GradientCard.js';
import { useFormat } from '../../hooks/useFormat.js';

const UNKNOWN_AMOUNT = '— ₫';

/** The sum of today's takings over the points in `query`, a result of `useTodayTakings`. */
export function TakingsCard({ query }) {
  const { t } = useTranslation('merchant');
  const { formatMoney } = useFormat();
  const sumField = (field) => query.data.reduce((total, takings) => total + takings[field], 0);
  return (
    <>
      <GradientCard kind="business" style={styles.card}>
        <AppText variant="bodyStrong" color="onDark">
          {t('takings.title')}
        </AppText>
        <FittedText variant="balance" color="onDark" align="left">
          {query.data ? formatMoney(sumField('gross')) : UNKNOWN_AMOUNT}
        </FittedText>
        <AppText variant="caption" color="onDark">
          {query.data ? t('takings.count', { count: sumField('count') }) : ' '}
        </AppText>
      </GradientCard>
      <ErrorBanner
        error={query.error}
        action={{ label: t('actions.retry'), onPress: query.refetch }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 132 },
});
