import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Divider } from './Divider.js';

function insertDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A white surface. With `isList`, its children are rows, with a divider between each pair. */
export function Card({ isList = false, title, style, children, ...viewProps }) {
  return (
    <View style={[styles.card, !isList && styles.padded, style]} {...viewProps}>
      {title && (
        <AppText
          role="heading"
          aria-level={2}
          variant="bodyStrong"
          style={isList && styles.listTitle}
        >
          {title}
        </AppText>
      )}
      {isList ? insertDividers(children) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, paddingVertical: spacing.lg },
  listTitle: { paddingTop: spacing.lg },
});
