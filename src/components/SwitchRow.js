import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../constants/theme.js';
import { ListRow } from './ListRow.js';

/** A setting. The whole row is the control, so the switch inside it only shows the state. */
export function SwitchRow({ title, subtitle, icon, tone, value, onChange, isDisabled }) {
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden inert style={styles.indicator}>
          <Switch
            value={Boolean(value)}
            trackColor={{ false: colors.outline, true: colors.primary }}
            thumbColor={colors.surface}
            activeThumbColor={colors.surface}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
