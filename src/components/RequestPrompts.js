import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme.js';
import { RequestPromptContext } from '../context/RequestPromptContext.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useErrorText } from '../hooks/useErrorText.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { AppText } from './AppText.js';
import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { PinPad } from './PinPad.js';
import { Sheet } from './Sheet.js';

/** Keeps the user on the screen that is waiting for the answer. */
function InputBlocker() {
  useBackButton();
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

function PinSheet({ prompt: { summary, failure, canUseBiometric, isSending, resolve } }) {
  const { t } = useTranslation('account');
  const getErrorText = useErrorText();
  return (
    <Sheet isVisible title={t('request.pinTitle')} onClose={() => resolve(null)}>
      {summary ? (
        <AppText color="textMuted" align="center">
          {summary}
        </AppText>
      ) : null}
      <PinPad
        error={failure && !isSending ? getErrorText(failure) : null}
        isBusy={isSending}
        onComplete={(pin) => resolve({ method: 'pin', pin })}
      />
      {canUseBiometric && (
        <Button
          variant="text"
          icon="fingerprint"
          label={t('request.useBiometric')}
          isDisabled={isSending}
          onPress={() => resolve({ method: 'phoneBiometric' })}
        />
      )}
    </Sheet>
  );
}

function CheckingSheet({ cancel }) {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const [isCancelling, setIsCancelling] = useState(false);
  const handleCancel = () => {
    setIsCancelling(true);
    cancel();
  };
  return (
    <Sheet isVisible title={t('request.checkingTitle')}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={t('request.checkingTitle')}
      />
      <AppText align="center">{t('request.checkingMessage')}</AppText>
      {!isOnline && (
        <Banner tone="warning" icon="wifi-off" message={t('request.checkingOffline')} />
      )}
      {cancel && (
        <Button
          variant="secondary"
          label={t('request.cancel')}
          isLoading={isCancelling}
          onPress={handleCancel}
        />
      )}
    </Sheet>
  );
}

/** Draws the PIN sheet and "Checking status" for whichever request is running. */
export function RequestPrompts() {
  const prompt = useContext(RequestPromptContext);
  return (
    <>
      {prompt?.isSending && <InputBlocker />}
      {prompt?.type === 'pin' && <PinSheet prompt={prompt} />}
      {prompt?.type === 'checking' && <CheckingSheet cancel={prompt.cancel} />}
    </>
  );
}
