import { View } from 'react-native';
import { Chip } from './Chip.js';
import { ChipRow } from './ChipRow.js';
import { FieldFrame } from './FieldFrame.js';

/** One choice among a few `options`, all of them visible. */
export function ChoiceField({ label, options, value, onChange, error, hint }) {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View role="group" aria-label={label}>
        <ChipRow isWrapping>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              isDisabled={option.isDisabled}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}
