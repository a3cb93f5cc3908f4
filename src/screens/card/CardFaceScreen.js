import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { PosterScreen } from '../../components/PosterScreen.js';
import { QrCode } from '../../components/QrCode.js';
import { radii } from '../../constants/theme.js';
import { CardFace } from './CardFace.js';

// ISO/IEC 7810 ID-1, in millimetres.
const CARD_ASPECT_RATIO = 85.6 / 53.98;

function PrintedFace({ ref, last4, printedQr }) {
  const { t } = useTranslation('card');
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <CardFace last4={last4} style={styles.card}>
        <View style={styles.code}>
          <QrCode
            value={printedQr}
            size={80}
            label={t('qrCodeOf', { name: t('name', { last4 }) })}
          />
        </View>
      </CardFace>
    </View>
  );
}

export function CardFaceScreen({ route }) {
  const { t } = useTranslation('card');
  const { last4 } = route.params;
  return (
    <PosterScreen
      title={t('face.title')}
      fileName={t('name', { last4 })}
      poster={route.params}
      posterComponent={PrintedFace}
    >
      <Banner message={t('face.explanation')} />
    </PosterScreen>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  card: { aspectRatio: CARD_ASPECT_RATIO },
  code: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderRadius: radii.small,
  },
});
