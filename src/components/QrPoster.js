import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Logo } from './Logo.js';
import { QrCode } from './QrCode.js';

// A longer title in the large variant would push the code off a small screen.
const MAX_LARGE_TITLE_LENGTH = 18;

/** A code with its owner's name, laid out to be printed or shared. `ref` is for useImageExport. */
export function QrPoster({ title, subtitle, payload, caption, ref, children }) {
  const { t } = useTranslation();
  return (
    <View ref={ref} collapsable={false} style={styles.poster}>
      <View style={styles.band}>
        <Logo size={32} />
        <AppText variant="title" color="onDark">
          {t('appName')}
        </AppText>
      </View>
      <View style={styles.body}>
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'header' : 'title'}
          align="center"
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText color="textMuted" align="center">
            {subtitle}
          </AppText>
        )}
        <QrCode value={payload} label={t('qrCodeOf', { name: title })} size={228} />
        {children}
        <AppText variant="label" align="center">
          {caption}
        </AppText>
      </View>
      <View style={styles.stripe} />
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.primary,
  },
  body: { gap: spacing.xs, padding: spacing.lg },
  stripe: { height: spacing.sm, backgroundColor: colors.accent },
});
