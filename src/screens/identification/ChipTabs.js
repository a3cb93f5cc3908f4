import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { spacing } from '../../constants/theme.js';

/** One chip for each of `names`. They share the width, and wrap rather than leave the screen. */
export function ChipTabs({ names, getLabel, value, onChange, style }) {
  return (
    <View style={[styles.row, style]}>
      {names.map((name) => (
        <Chip
          key={name}
          isStretched
          label={getLabel(name)}
          isSelected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginVertical: -spacing.xs,
  },
});
