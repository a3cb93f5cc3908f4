import { findBank } from '@tich/domain/banks';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { radii, tones } from '../../constants/theme.js';
import { useBadgeSize } from '../../hooks/useBadgeSize.js';

const TONE_NAMES = ['primary', 'accent', 'success'];
const MAX_MONOGRAM_LENGTH = 4;

/** A bank's short code in a tinted circle, in the place of a logo. */
export function BankBadge({ bankBin }) {
  const size = useBadgeSize();
  const [code] = (findBank(bankBin)?.code ?? '').toUpperCase().split(' ');
  const { foreground, background } = tones[TONE_NAMES[Number(bankBin) % TONE_NAMES.length]];
  return (
    <View
      aria-hidden
      style={[styles.badge, { width: size, height: size, backgroundColor: background }]}
    >
      <AppText variant="tiny" allowFontScaling={false} style={{ color: foreground }}>
        {code.length > MAX_MONOGRAM_LENGTH ? code.slice(0, 3) : code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
