import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { PIN_SALT_BYTE_COUNT } from '@tich/domain/schemas/profile';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { useToast } from '../../hooks/useToast.js';
import { useToastedRequest } from '../../hooks/useToastedRequest.js';
import { NewPinStep } from '../account/NewPinStep.js';

export function ChangePinScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { showToast } = useToast();
  const { sendRequest, isSubmitting } = useToastedRequest('changePin');

  async function changePin(newPin) {
    const salt = bytesToHex(getRandomValues(new Uint8Array(PIN_SALT_BYTE_COUNT)));
    if (!(await sendRequest({ newPin, salt }, { summary: t('pin.summary') }))) return;
    showToast(t('pin.changed'));
    navigation.goBack();
  }

  return (
    <Screen title={t('links.ChangePin')}>
      <OfflineBanner />
      <NewPinStep isBusy={isSubmitting} onComplete={changePin} />
    </Screen>
  );
}
