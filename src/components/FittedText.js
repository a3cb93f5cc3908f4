import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typography } from '../constants/theme.js';
import { AppText } from './AppText.js';

// The mean advance of Montserrat Bold over a grouped number, rounded up, in em.
const CHARACTER_WIDTH_EM = 0.62;

/**
 * A large figure that shrinks to stay on one line. `adjustsFontSizeToFit` cannot do this: it leaves
 * `lineHeight` unscaled, so iOS falls to 4 points when rounding makes the frame shorter than a line.
 */
export function FittedText({ variant = 'amount', align = 'center', children, ...textProps }) {
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const fittingSize =
    (width || Infinity) / (String(children).length * CHARACTER_WIDTH_EM * fontScale);
  const fontSize = Math.min(typography[variant].fontSize, Math.floor(fittingSize));
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <AppText
        testID="fitted-text"
        variant={variant}
        align={align}
        numberOfLines={1}
        style={{ fontSize }}
        {...textProps}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
});
