import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FittedText } from '../../components/FittedText.js';
import { GradientCard } from '../../components/GradientCard.js';
import { useFormat } from '../../hooks/useFormat.js';

const UNKNOWN_AMOUNT = '— ₫';

/** `takings` is today's `{ gross, count }`, once `query` has loaded it. */
export function TakingsCard({ takings, query }) {
  const { t } = useTranslation('merchant');
  const { formatMoney } = useFormat();
  return (
    <>
      <GradientCard kind="business" style={styles.card}>
        <AppText variant="bodyStrong" color="onDark">
          {t('takings.title')}
        </AppText>
        <FittedText variant="balance" color="onDark" align="left">
          {takings ? formatMoney(takings.gross) : UNKNOWN_AMOUNT}
        </FittedText>
        <AppText variant="caption" color="onDark">
          {takings ? t('takings.count', { count: takings.count }) : ' '}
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
