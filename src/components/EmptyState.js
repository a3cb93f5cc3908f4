import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { IconBadge } from './IconBadge.js';

export function EmptyState({ icon, tone = 'accent', title, message, action, children }) {
  return (
    <View style={styles.frame}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="header" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 340 },
  action: { minWidth: 160, maxWidth: '100%', paddingHorizontal: spacing.xl },
});
