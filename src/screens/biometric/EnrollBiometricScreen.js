import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useToast } from '../../hooks/useToast.js';
import { ConsentStep } from './ConsentStep.js';
import { EnrollmentSteps } from './EnrollmentSteps.js';
import { useConsentForm } from './useConsentForm.js';

/**
 * Params: `modality`, the `cards` that can hold it as `{ id, last4 }`, and `memberName` when an
 * administrator enrols a member on the one card given.
 */
export function EnrollBiometricScreen({ navigation, route }) {
  const { t } = useTranslation('biometric');
  const { showToast } = useToast();
  const { modality } = route.params;
  const [choice, setChoice] = useState(null);
  const form = useConsentForm(route.params, setChoice);
  const { allowLeaving } = useDiscardGuard(form.hasTypedText || Boolean(choice));
  const title = t(`enroll.titles.${modality}`);

  function handleEnrolled() {
    showToast(t(choice.cardId ? 'enroll.savedOnCard' : 'enroll.savedOnServer'), {
      tone: 'success',
    });
    allowLeaving();
    navigation.goBack();
  }

  return choice ? (
    <EnrollmentSteps
      title={title}
      modality={modality}
      choice={choice}
      onEnrolled={handleEnrolled}
    />
  ) : (
    <ConsentStep title={title} form={form} {...route.params} />
  );
}
