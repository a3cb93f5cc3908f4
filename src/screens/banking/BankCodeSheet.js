import { SECOND_MS } from '@tich/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormat } from '../../hooks/useFormat.js';
import { CODE_LENGTH, CodeField } from '../account/CodeField.js';

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Takes the bank's one-time code for `linkRequest`, and sends it at its last digit. */
export function BankCodeSheet({ linkRequest, bankName, isResending, onResend, onLinked, onClose }) {
  const { linkRequestId, phoneSuffix } = linkRequest;
  const { t } = useTranslation('banking');
  const { formatDuration } = useFormat();
  const getErrorText = useErrorText();
  const [code, setCode] = useState('');
  const { mutate, reset, error, isPending } = useCallableMutation('confirmBankLink', {
    onSuccess: onLinked,
    onError: () => setCode(''),
  });
  const [resendAtMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const resendSeconds = useCountdown(error?.code === 'bankCodeExpired' ? null : resendAtMs);

  function changeCode(nextCode) {
    if (isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) mutate({ linkRequestId, code: nextCode });
    else reset();
  }

  return (
    <Sheet isVisible title={t('link.codeTitle')} onClose={isPending ? undefined : onClose}>
      <AppText color="textMuted">{t('link.codeSent', { bankName, phoneSuffix })}</AppText>
      <CodeField value={code} onChange={changeCode} error={error && getErrorText(error)} />
      {isPending || resendSeconds > 0 ? (
        <AppText variant="caption" align="center">
          {isPending
            ? t('link.checking')
            : t('link.resendIn', { duration: formatDuration(resendSeconds) })}
        </AppText>
      ) : (
        <Button
          variant="text"
          label={t('link.resend')}
          isLoading={isResending}
          onPress={onResend}
        />
      )}
    </Sheet>
  );
}
