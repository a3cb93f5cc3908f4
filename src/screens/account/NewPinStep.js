import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { newPinSchema } from '@tich/domain/schemas/account';
import { Card } from '../../components/Card.js';
import { PinPad } from '../../components/PinPad.js';
import { useValidationText } from '../../hooks/useValidationText.js';
import { StepHeading } from './StepHeading.js';

/** Takes a new PIN twice, and passes it to `onComplete`. */
export function NewPinStep({ onComplete, isBusy = false }) {
  const { t } = useTranslation('account');
  const getValidationText = useValidationText();
  const [firstPin, setFirstPin] = useState(null);
  const [issue, setIssue] = useState(null);

  function takeFirstPin(pin) {
    const { error } = newPinSchema.safeParse(pin);
    setIssue(error?.issues[0]);
    if (!error) setFirstPin(pin);
  }

  function takeSecondPin(pin) {
    setFirstPin(null);
    if (pin === firstPin) onComplete(pin);
    else setIssue({ message: 'pinMismatch' });
  }

  const stepName = firstPin || isBusy ? 'repeat' : 'choose';
  return (
    <Card style={styles.card}>
      <StepHeading
        title={t(`newPin.${stepName}.title`)}
        message={t(`newPin.${stepName}.message`)}
      />
      <PinPad
        isBusy={isBusy}
        error={getValidationText(issue)}
        onComplete={firstPin ? takeSecondPin : takeFirstPin}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
