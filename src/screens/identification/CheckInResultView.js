import { SECOND_MS, formatVietnamTime } from '@tich/domain/time';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { FittedText } from '../../components/FittedText.js';
import { Icon } from '../../components/Icon.js';
import { Screen } from '../../components/Screen.js';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormat } from '../../hooks/useFormat.js';
import { getMethodText, getStayText, joinDetails } from '../../utils/checkInText.js';

const COMPACT_WINDOW_HEIGHT = 720;

function ResultBadge({ isAdmitted, size }) {
  const progress = useAnimatedProgress({ durationMs: 1600, isLooping: true });
  const scale = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1.26, 1.1, 1.26] });
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[circle, { margin: size * 0.13 }]}>
      <Animated.View style={[styles.halo, circle, { transform: [{ scale }] }]} />
      <View style={[styles.disc, circle]}>
        <Icon
          name={isAdmitted ? 'check-bold' : 'close-thick'}
          size={size * 0.6}
          color={isAdmitted ? 'success' : 'error'}
        />
      </View>
    </View>
  );
}

/** A screenshot's clock stands still, which is how a guard tells it from a real result. */
function RunningClock() {
  const { formatDate } = useFormat();
  const nowMs = useCurrentTime(SECOND_MS);
  return (
    <View role="timer" style={styles.clock}>
      <AppText variant="balance" color="onDark" align="center" style={styles.digits}>
        {formatVietnamTime(nowMs, 'HH:mm:ss')}
      </AppText>
      <AppText variant="label" color="onDark" align="center">
        {formatDate(nowMs)}
      </AppText>
    </View>
  );
}

function QueueTicket({ queueNumber }) {
  const { t } = useTranslation('identification');
  const label = t('result.queueNumber');
  return (
    <View accessible role="group" aria-label={`${label}: ${queueNumber}`} style={styles.ticket}>
      <AppText variant="label" color="textMuted" align="center">
        {label}
      </AppText>
      <AppText variant="display" align="center">
        {queueNumber}
      </AppText>
    </View>
  );
}

function ResultText({ children, ...textProps }) {
  if (!children) return null;
  return (
    <AppText color="onDark" align="center" {...textProps}>
      {children}
    </AppText>
  );
}

function ResultDetails({ checkIn }) {
  const { t } = useTranslation('identification');
  const { formatRecentTime } = useFormat();
  const lines = [
    joinDetails(t(`purposes.${checkIn.purpose}`), checkIn.serviceLevel),
    joinDetails(getMethodText(checkIn, t), formatRecentTime(checkIn.createdAt)),
  ];
  return <ResultText>{lines.join('\n')}</ResultText>;
}

function getAdmissionNote({ isRepeat, direction, durationMs }, t) {
  return joinDetails(
    direction === 'in' && t('result.in'),
    direction === 'out' && t('result.out', { stay: getStayText(durationMs, t) }),
    isRepeat && t('result.repeat'),
  );
}

/** The whole screen for an `answer` of `checkIn`, made to be read at arm's length. */
export function CheckInResultView({ answer, title, actions, footer, onClose }) {
  const { t } = useTranslation('identification');
  const getErrorText = useErrorText();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const checkIn = answer.result?.checkIn;
  const isAdmitted = answer.state === 'succeeded';
  const outcomeText = t(isAdmitted ? 'outcomes.admitted' : 'outcomes.refused');
  const fullName = checkIn?.fullName ?? answer.refusal?.fullName;
  const note = isAdmitted ? getAdmissionNote(checkIn, t) : getErrorText(answer.refusal);
  useAnnouncement([outcomeText, fullName, note].filter(Boolean).join('. '));

  return (
    <Screen
      backdrop={isAdmitted ? 'success' : 'error'}
      title={title ?? checkIn?.pointName}
      leading="close"
      onBack={onClose}
      actions={actions}
      footer={footer}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <ResultBadge isAdmitted={isAdmitted} size={isCompact ? 64 : 140} />
        <View role="alert" style={styles.texts}>
          <FittedText role="heading" aria-level={2} variant="display" color="onDark">
            {outcomeText}
          </FittedText>
          <ResultText variant="title">{fullName}</ResultText>
          <ResultText variant={isCompact ? 'section' : 'header'}>{note}</ResultText>
          {checkIn && <ResultDetails checkIn={checkIn} />}
        </View>
        {checkIn?.queueNumber > 0 && <QueueTicket queueNumber={checkIn.queueNumber} />}
        <RunningClock />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  compactContent: { gap: spacing.md },
  halo: { position: 'absolute', backgroundColor: colors.onDarkTint },
  disc: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  ticket: {
    minWidth: 180,
    padding: spacing.md,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  clock: {
    minWidth: 180,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.dialog,
    borderWidth: 2,
    borderColor: colors.onDarkTint,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
