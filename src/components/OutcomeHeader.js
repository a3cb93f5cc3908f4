import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useFormat } from '../hooks/useFormat.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { AppText } from './AppText.js';
import { FittedText } from './FittedText.js';
import { IconBadge } from './IconBadge.js';

const BADGE_BY_STATUS = {
  succeeded: { icon: 'check-bold', tone: 'success' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  failed: { icon: 'close-thick', tone: 'error' },
  reversed: { icon: 'undo-variant', tone: 'warning' },
};

/** The top of a receipt. `status` is a transaction's, or `reversed`. */
export function OutcomeHeader({ status, title, amount, name, detail }) {
  const { formatMoney } = useFormat();
  const isCompact = useIsCompact();
  const badge = BADGE_BY_STATUS[status];
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <IconBadge {...badge} size={isCompact ? 64 : 88} />
      <AppText
        role="heading"
        aria-level={2}
        variant="header"
        color={badge.tone}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {amount !== undefined && <FittedText>{formatMoney(amount)}</FittedText>}
      {Boolean(name) && (
        <AppText variant="bodyStrong" align="center" style={styles.text}>
          {name}
        </AppText>
      )}
      {Boolean(detail) && (
        <AppText variant="caption" align="center" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  title: { marginTop: spacing.md },
  text: { alignSelf: 'stretch' },
});
