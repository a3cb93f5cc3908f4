export const BADGE_BY_ORDER_STATUS = {
  open: { icon: 'timer-outline', tone: 'warning', color: 'warning' },
  paid: { icon: 'check-bold', tone: 'success', color: 'success' },
  expired: { icon: 'timer-off-outline', tone: 'neutral', color: 'textMuted' },
  cancelled: { icon: 'close', tone: 'error', color: 'error' },
};
