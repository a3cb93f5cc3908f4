import { maskAccountNumber } from '@tich/domain/text';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { GradientCard } from '../../components/GradientCard.js';
import { Icon } from '../../components/Icon.js';

/** The front of a Tích card. `children` go in its lower right corner. */
export function CardFace({ last4 = '••••', style, children }) {
  return (
    <GradientCard kind="card" style={style}>
      <View style={styles.row}>
        <AppText variant="header" color="onDark">
          Tích
        </AppText>
        <Icon name="contactless-payment" size={28} color="onDark" />
      </View>
      <View style={styles.row}>
        <AppText variant="bodyStrong" color="onDark">
          {maskAccountNumber(last4)}
        </AppText>
        {children}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
