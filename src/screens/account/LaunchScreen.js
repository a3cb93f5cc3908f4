import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Logo } from '../../components/Logo.js';
import { colors, spacing } from '../../constants/theme.js';
import { useErrorText } from '../../hooks/useErrorText.js';

/** Shown until the sign-in is known and, if there is no offline copy, `query` has the profile. */
export function LaunchScreen({ query }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const error = query?.isPaused ? 'noConnection' : query?.error;
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Logo size={88} />
      {error ? (
        <>
          <AppText role="alert" color="onDark" align="center">
            {getErrorText(error)}
          </AppText>
          <Button variant="inverse" label={t('actions.retry')} onPress={() => query.refetch()} />
        </>
      ) : (
        <ActivityIndicator color={colors.onDark} aria-label={t('states.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    backgroundColor: colors.primary,
  },
});
