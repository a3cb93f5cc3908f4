import { zodResolver } from '@hookform/resolvers/zod';
import { bankCodeSchema } from '@tich/domain/schemas/banking';
import { SECOND_MS } from '@tich/domain/time';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { Sheet } from '../../components/Sheet.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { useFormat } from '../../hooks/useFormat.js';

const RESEND_DELAY_MS = 30 * SECOND_MS;
const resolver = zodResolver(bankCodeSchema);

/** Takes the bank's one-time code for the link request `linkRequestId`. */
export function BankCodeSheet({
  linkRequestId,
  phoneSuffix,
  bankName,
  isResending,
  onResend,
  onLinked,
  onClose,
}) {
  const { t } = useTranslation('banking');
  const { formatDuration } = useFormat();
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { code: '' } });
  const confirmation = useCallableMutation('confirmBankLink', {
    onSuccess: onLinked,
    onError: ({ code }) => setError('code', { message: code }, { shouldFocus: true }),
  });
  const confirmCode = handleSubmit(({ code }) => confirmation.mutate({ linkRequestId, code }));
  const [resendAtMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const isExpired = confirmation.error?.code === 'bankCodeExpired';
  const resendSeconds = useCountdown(isExpired ? null : resendAtMs);

  const footer = (
    <>
      <Button
        label={t('actions.confirm')}
        isLoading={confirmation.isPending}
        onPress={confirmCode}
      />
      <Button
        variant="text"
        label={t(resendSeconds > 0 ? 'link.resendIn' : 'link.resend', {
          duration: formatDuration(resendSeconds),
        })}
        isDisabled={resendSeconds > 0}
        isLoading={isResending}
        onPress={onResend}
      />
    </>
  );
  return (
    <Sheet isVisible title={t('link.codeTitle')} onClose={onClose} footer={footer}>
      <AppText color="textMuted">{t('link.codeSent', { bankName, phoneSuffix })}</AppText>
      <FormField
        control={control}
        name="code"
        label={t('link.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={6}
        autoFocus
        onSubmitEditing={confirmCode}
      />
    </Sheet>
  );
}
