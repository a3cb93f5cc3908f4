import { StyleSheet } from 'react-native';
import { radii, sizes } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, label, onPress, color, size = 24, isDisabled, style }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
