export const colors = {
  primary: '#1B2B5B',
  primaryTint: '#E8EBF4',
  // 3.2:1 on white, so never a text colour: text uses accentText.
  accent: '#FF4B6E',
  accentTint: '#FFE5E9',
  accentText: '#C81E48',
  success: '#1E7B45',
  successTint: '#E4F5EA',
  warning: '#8A5300',
  warningTint: '#FFF3E0',
  error: '#B3261E',
  errorTint: '#FDECEA',
  text: '#333333',
  textMuted: '#666666',
  background: '#F5F5F5',
  surface: '#FFFFFF',
  border: '#E0E0E0',
  // 3:1 on white, which WCAG requires of the outline that identifies a control.
  outline: '#8E929E',
  divider: '#EEEEEE',
  dark: '#14161C',
  onDark: '#FFFFFF',
  onDarkTint: 'rgba(255, 255, 255, 0.16)',
  onDarkFaint: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(12, 18, 40, 0.5)',
  transparent: 'transparent',
};

export const tones = {
  primary: { foreground: colors.primary, background: colors.primaryTint },
  accent: { foreground: colors.accentText, background: colors.accentTint },
  success: { foreground: colors.success, background: colors.successTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  error: { foreground: colors.error, background: colors.errorTint },
  neutral: { foreground: colors.textMuted, background: colors.divider },
};

export const gradients = {
  phone: ['#1B2B5B', '#3A4C96'],
  card: ['#A3173B', '#D92D55'],
  business: ['#264653', '#1F7A70'],
  footerFade: [`${colors.background}00`, colors.background, colors.background],
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { shell: 24, dialog: 20, card: 16, small: 8, pill: 999 };

export const sizes = {
  control: 54,
  touchTarget: 44,
  badge: 42,
  compactBadge: 36,
  header: 56,
  tabBar: 64,
  column: 560,
};

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(27, 43, 91, 0.08)' },
  shell: { boxShadow: '0 -6px 16px rgba(27, 43, 91, 0.08)' },
  floating: { boxShadow: '0 6px 20px rgba(27, 43, 91, 0.18)' },
  accent: { boxShadow: '0 6px 14px rgba(255, 75, 110, 0.4)' },
};

export const fonts = {
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

// Line heights leave room for Vietnamese's stacked diacritics.
export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 52 },
  amount: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 48 },
  balance: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  header: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  tiny: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
  micro: { fontFamily: fonts.semiBold, fontSize: 10, lineHeight: 15 },
};

/** Centres content in a column on a wide window. */
export const columnStyle = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };
