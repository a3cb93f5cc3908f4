import { StyleSheet, View } from 'react-native';
import { columnStyle, sizes, spacing } from '../constants/theme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

export function ScreenHeader({ title, leadingAction, actions, color }) {
  const isCompact = useIsCompact();
  // Equal sides keep the title centred. The compact layout gives the spare width to the title.
  const width = Math.max(1, actions.length) * sizes.touchTarget;
  return (
    <View style={styles.header}>
      <View style={{ width: isCompact ? sizes.touchTarget : width }}>
        {leadingAction && <IconButton color={color} {...leadingAction} />}
      </View>
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={isCompact ? 'section' : 'header'}
            color={color}
            align="center"
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={[styles.actions, { width }]}>
        {actions.map((action, index) => (
          <IconButton key={index} color={color} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...columnStyle,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, padding: spacing.xs },
  actions: { flexDirection: 'row' },
});
