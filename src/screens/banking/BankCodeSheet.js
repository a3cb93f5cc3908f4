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

// State from outside a Sheet arrives one render late, which makes a native input undo each key.
function BankCodeField({ linkRequestId, confirmation: { mutate, reset, error, isPending } }) {
  const getErrorText = useErrorText();
  const [code, setCode] = useState('');

  function changeCode(nextCode) {
    if (isPending) return;
    setCode(nextCode);
    if (nextCode.length < CODE_LENGTH) reset();
    else mutate({ linkRequestId, code: nextCode }, { onError: () => setCode('') });
  }

  return <CodeField value={code} onChange={changeCode} error={error && getErrorText(error)} />;
}

/** Takes the bank's one-time code for `linkRequest`, and sends it at its last digit. */
export function BankCodeSheet({ linkRequest, bankName, isResending, onResend, onLinked, onClose }) {
  const { linkRequestId, phoneSuffix } = linkRequest;
  const { t } = useTranslation('banking');
  const { formatDuration } = useFormat();
  const confirmation = useCallableMutation('confirmBankLink', { onSuccess: onLinked });
  const { error, isPending } = confirmation;
  const [resendAtMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const resendSeconds = useCountdown(error?.code === 'bankCodeExpired' ? null : resendAtMs);

  return (
    <Sheet isVisible title={t('link.codeTitle')} onClose={isPending ? undefined : onClose}>
      <AppText color="textMuted">{t('link.codeSent', { bankName, phoneSuffix })}</AppText>
      <BankCodeField linkRequestId={linkRequestId} confirmation={confirmation} />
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
