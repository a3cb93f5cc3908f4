import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../constants/theme.js';
import { useBadgeSize } from '../hooks/useBadgeSize.js';
import { Icon } from './Icon.js';

export function IconBadge({ icon, tone = 'primary', size: customSize }) {
  const defaultSize = useBadgeSize();
  const size = customSize ?? defaultSize;
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.53)} style={{ color: foreground }} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
