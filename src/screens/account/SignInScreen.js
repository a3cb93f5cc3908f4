import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requestCodeSchema } from '@tich/domain/schemas/account';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormField } from '../../components/FormField.js';
import { colors, columnStyle, radii, spacing } from '../../constants/theme.js';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight.js';
import { useCodeRequest } from '../../hooks/useSignIn.js';
import { SignInHero } from './SignInHero.js';

const resolver = zodResolver(requestCodeSchema.pick({ phone: true }));

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isFocused = useIsFocused();
  const scrollRef = useRef(null);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { phone: '' } });
  const codeRequest = useCodeRequest({
    onSuccess: ({ resendAt }, phone) => navigation.navigate('VerifyCode', { phone, resendAt }),
  });
  const sendCode = handleSubmit(({ phone }) => codeRequest.mutate(phone));
  // When the keyboard or a small phone leaves too little height, the hero gives way to the field.
  const revealField = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        ref={scrollRef}
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onLayout={revealField}
        onContentSizeChange={revealField}
      >
        <SignInHero />
        <View style={styles.sheet}>
          <View style={styles.form}>
            <AppText role="heading" aria-level={2} variant="title">
              {t('signIn.title')}
            </AppText>
            {route.params?.wasSignedIn && <Banner icon="logout" message={t('signIn.signedOut')} />}
            <AppText color="textMuted">{t('signIn.message')}</AppText>
            <FormField
              control={control}
              name="phone"
              label={t('signIn.phone')}
              prefix="+84"
              placeholder="912 345 678"
              inputMode="tel"
              autoComplete="tel"
              onSubmitEditing={() => sendCode()}
              style={styles.field}
            />
            <ErrorBanner error={codeRequest.error} />
          </View>
        </View>
      </ScrollView>
      <View
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, keyboardHeight + spacing.lg) },
        ]}
      >
        <Button label={t('signIn.submit')} isLoading={codeRequest.isPending} onPress={sendCode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    borderTopLeftRadius: radii.shell,
    borderTopRightRadius: radii.shell,
    backgroundColor: colors.surface,
  },
  form: { ...columnStyle, gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  field: { marginTop: spacing.sm },
  footer: { ...columnStyle, paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
});
