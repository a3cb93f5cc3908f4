import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { PosterScreen } from '../../components/PosterScreen.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { usePaymentPoint } from '../../hooks/usePaymentPoints.js';

export function PaymentPointPosterScreen({ route }) {
  const { t } = useTranslation('merchant');
  const query = usePaymentPoint(route.params.pointId);
  return (
    <QueryScreen title={t('poster.title')} query={query}>
      {({ name, address, staticQr }) => (
        <PosterScreen
          title={t('poster.title')}
          fileName={name}
          poster={{ title: name, subtitle: address, payload: staticQr, caption: t('scanHint') }}
        >
          <AppText variant="caption" align="center">
            {t('poster.hint')}
          </AppText>
        </PosterScreen>
      )}
    </QueryScreen>
  );
}
