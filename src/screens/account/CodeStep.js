import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { formatPhone } from '@tich/domain/phone';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { colors } from '../../constants/theme.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useCodeRequest } from '../../hooks/useSignIn.js';
import { useToast } from '../../hooks/useToast.js';
import { CODE_LENGTH, CodeField } from './CodeField.js';
import { StepHeading } from './StepHeading.js';

/** Takes the one-time code that was sent to `phone`. `onSubmit(code)` rejects if it is refused. */
export function CodeStep({ phone, resendAt, onSubmit }) {
  const { t } = useTranslation('account');
  const { formatDuration } = useFormat();
  const { showToast } = useToast();
  const getErrorText = useErrorText();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const resend = useCodeRequest({
    onMutate: () => setError(null),
    onSuccess: () => showToast(t('code.resent')),
    onError: (resendError) => setError(resendError),
  });
  const remainingSeconds = useCountdown(resend.data?.resendAt ?? resendAt);
  const isSubmitting = code.length === CODE_LENGTH;

  function changeCode(nextCode) {
    if (isSubmitting) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length < CODE_LENGTH) return;
    onSubmit(nextCode).catch((refusal) => {
      setCode('');
      setError(refusal.details?.remainingAttemptCount === 0 ? 'codeExpired' : refusal);
    });
  }

  return (
    <Card>
      <StepHeading
        title={t('code.heading')}
        message={t('code.message', { phone: formatPhone(phone).replaceAll(' ', '\u00A0') })}
      />
      <CodeField value={code} onChange={changeCode} error={error && getErrorText(error)} />
      {isSubmitting && (
        <ActivityIndicator color={colors.primary} aria-label={t('states.loading')} />
      )}
      {remainingSeconds > 0 ? (
        <AppText variant="caption" align="center">
          {t('code.resendIn', { duration: formatDuration(remainingSeconds) })}
        </AppText>
      ) : (
        <Button
          variant="text"
          label={t('code.resend')}
          isLoading={resend.isPending}
          onPress={() => resend.mutate(phone)}
        />
      )}
    </Card>
  );
}
