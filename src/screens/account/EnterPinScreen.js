import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { PinPad } from '../../components/PinPad.js';
import { Screen } from '../../components/Screen.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useHasPhoneBiometrics, useRegistrationKey } from '../../hooks/useDeviceKey.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useRegistration } from '../../hooks/useSignIn.js';
import { StepHeading } from './StepHeading.js';
import { useSignInErrorHandler } from './useSignInErrorHandler.js';

const isPinError = (error) => ['wrongPin', 'methodLocked'].includes(error?.code);

/** Registers this phone to an existing account. */
export function EnterPinScreen({ navigation }) {
  const { t } = useTranslation('account');
  const getErrorText = useErrorText();
  const handleError = useSignInErrorHandler();
  const hasBiometrics = useHasPhoneBiometrics();
  const getPublicKey = useRegistrationKey();
  const [usesBiometrics, setUsesBiometrics] = useState(true);
  const { mutate, error, isPending, isSuccess } = useRegistration('registerDevice', {
    onError: (failure) => !isPinError(failure) && handleError(failure),
  });

  async function submitPin(pin) {
    mutate({ pin, publicKey: hasBiometrics && usesBiometrics ? await getPublicKey() : null });
  }

  return (
    <Screen title={t('signIn.title')}>
      <Card>
        <StepHeading title={t('request.pinTitle')} message={t('enterPin.message')} />
        <PinPad
          isBusy={isPending || isSuccess}
          error={isPinError(error) && getErrorText(error)}
          onComplete={submitPin}
        />
      </Card>
      {hasBiometrics && (
        <Card isList>
          <SwitchRow
            icon="fingerprint"
            title={t('request.useBiometric')}
            value={usesBiometrics}
            onChange={setUsesBiometrics}
          />
        </Card>
      )}
      <Button
        variant="text"
        label={t('profile:links.ResetPin')}
        onPress={() => navigation.navigate('ForgotPin')}
      />
    </Screen>
  );
}
