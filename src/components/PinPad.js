import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme.js';
import { useAdapters } from '../hooks/useAdapters.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const PIN_LENGTH = 6;
const DIGIT_ROWS = ['123', '456', '789'];

function PinDots({ filledCount }) {
  const { t } = useTranslation();
  const label = t('pin.progress', { filledCount, length: PIN_LENGTH });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < filledCount && styles.filledDot]} />
      ))}
    </View>
  );
}

/** Collects six digits without the system keyboard, passes them to `onComplete` and clears. */
export function PinPad({ onComplete, error, isBusy = false }) {
  const { t } = useTranslation();
  const { screenCapture } = useAdapters();
  // A ref, so that two presses within one render both count.
  const pinRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  useAnnouncement(!isBusy && error);
  // A recording would show which keys are pressed.
  useEffect(() => screenCapture.blockCapture(), [screenCapture]);

  const updatePin = (pin) => {
    pinRef.current = pin.length === PIN_LENGTH ? '' : pin;
    setDigitCount(pinRef.current.length);
    if (pin.length === PIN_LENGTH) onComplete(pin);
  };
  const renderDigitKey = (digit) => (
    <Touchable
      key={digit}
      isDisabled={isBusy}
      onPress={() => updatePin(pinRef.current + digit)}
      style={[styles.key, styles.digitKey]}
    >
      <AppText variant="title">{digit}</AppText>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      <PinDots filledCount={isBusy ? PIN_LENGTH : digitCount} />
      <View style={styles.status}>
        {isBusy && <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} />}
        {!isBusy && Boolean(error) && (
          <AppText role="alert" variant="label" color="error" align="center">
            {error}
          </AppText>
        )}
      </View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('pin.backspace')}
          isDisabled={isBusy}
          onPress={() => updatePin(pinRef.current.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: spacing.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.md },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  status: { minHeight: 36, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  digitKey: { backgroundColor: colors.primaryTint },
});
