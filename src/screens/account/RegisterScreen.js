import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { nameFormSchema } from '@tich/domain/schemas/profile';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useHasPhoneBiometrics, useRegistrationKey } from '../../hooks/useDeviceKey.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { useRegistration } from '../../hooks/useSignIn.js';
import { NameField } from './NameField.js';
import { NewPinStep } from './NewPinStep.js';
import { StepHeading } from './StepHeading.js';
import { useSignInErrorHandler } from './useSignInErrorHandler.js';

const resolver = zodResolver(nameFormSchema);
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Three steps: the name, the PIN and, on a phone that has them, the offer of biometrics. */
export function RegisterScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { language } = useLanguage();
  const hasBiometrics = useHasPhoneBiometrics();
  const getPublicKey = useRegistrationKey();
  const registration = useRegistration('registerAccount', { onError: useSignInErrorHandler() });
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { fullName: '' } });
  const [{ fullName, pin }, setAnswers] = useState({});
  const isBusy = registration.isPending || registration.isSuccess;

  usePreventRemove(Boolean(fullName), ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setAnswers(pin ? { fullName } : {});
    else navigation.dispatch(action);
  });

  const submitName = handleSubmit((values) => setAnswers(values));
  const registerAccount = (fields) =>
    registration.mutate({ fullName, pin, language, publicKey: null, ...fields });
  const submitPin = (newPin) =>
    hasBiometrics ? setAnswers({ fullName, pin: newPin }) : registerAccount({ pin: newPin });
  const acceptBiometrics = async () => {
    const publicKey = await getPublicKey();
    if (publicKey) registerAccount({ publicKey });
  };

  if (!fullName) {
    return (
      <Screen
        title={t('register.title')}
        footer={<Button label={t('actions.continue')} onPress={submitName} />}
      >
        <Card>
          <StepHeading title={t('register.nameTitle')} message={t('register.nameMessage')} />
          <NameField control={control} onSubmit={submitName} />
        </Card>
        <Button
          variant="text"
          label={t('profile:links.Privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Screen>
    );
  }
  if (!pin) {
    return (
      <Screen title={t('register.title')}>
        <NewPinStep isBusy={isBusy} onComplete={submitPin} />
      </Screen>
    );
  }
  const footer = (
    <>
      <Button label={t('request.useBiometric')} isLoading={isBusy} onPress={acceptBiometrics} />
      <Button
        variant="text"
        label={t('register.skipBiometric')}
        isDisabled={isBusy}
        onPress={registerAccount}
      />
    </>
  );
  return (
    <Screen title={t('register.title')} footer={footer}>
      <EmptyState
        icon="fingerprint"
        title={t('register.biometricTitle')}
        message={t('register.biometricMessage')}
      />
    </Screen>
  );
}
