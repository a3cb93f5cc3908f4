import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Logo } from '../../components/Logo.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, columnStyle, gradients, radii, sizes, spacing } from '../../constants/theme.js';
import { useLanguage } from '../../hooks/useLanguage.js';

export function SignInHero() {
  const { t } = useTranslation('account');
  const insets = useSafeAreaInsets();
  const { language, changeLanguage } = useLanguage();
  const otherLanguage = language === 'vi' ? 'en' : 'vi';
  return (
    <LinearGradient colors={gradients.phone} style={[styles.hero, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        <Touchable style={styles.language} onPress={() => changeLanguage(otherLanguage)}>
          <Icon name="web" size={18} color="onDark" />
          <AppText variant="label" color="onDark">
            {t(`languages.${otherLanguage}`)}
          </AppText>
        </Touchable>
        <Logo size={68} />
        <AppText role="heading" variant="display" color="onDark" style={styles.name}>
          {t('appName')}
        </AppText>
        <AppText color="onDark">{t('signIn.tagline')}</AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    paddingBottom: radii.shell,
    marginBottom: -radii.shell,
    backgroundColor: colors.primary,
  },
  column: { ...columnStyle, flexGrow: 1, padding: spacing.xl, paddingBottom: spacing.xxl },
  language: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: 'auto',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkTint,
  },
  name: { marginTop: spacing.md },
});
