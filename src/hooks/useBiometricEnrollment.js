import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ENROLLMENT_CAPTURE_COUNTS } from '@tich/domain/biometrics';
import { useAdapters } from './useAdapters.js';
import { useAuthorizedRequest } from './useAuthorizedRequest.js';
import { useCallableMutation } from './useCallableMutation.js';
import { useCardTap } from './useCardTap.js';
import { callFunction } from '../services/functionsService.js';

/** Writes a result of `enrollBiometric` to the card. A retry after the commit needs no second touch. */
function useTemplateWrite({ onSuccess, onError }) {
  const cardTap = useCardTap();
  const finish = useCallableMutation('finishTemplateWrite', { onSuccess, onError });

  async function writeTemplate(enrollment) {
    const { templateRef } = enrollment;
    const isWritten =
      finish.error?.code === 'noConnection' && finish.variables.templateRef === templateRef;
    const receipt = isWritten
      ? finish.variables
      : await cardTap.writeCard((challenge) =>
          callFunction('startTemplateWrite', { ...enrollment, ...challenge }),
        );
    if (receipt) finish.mutate({ ...receipt, templateRef });
  }

  return { cardTap, writeTemplate, isFinishing: finish.isPending };
}

/**
 * The steps after consent: the captures, which stay in memory, the authorised request, and for a
 * card the write. `choice` is `{ cardId, consent }`. `resume` repeats a step that was interrupted.
 */
export function useBiometricEnrollment({ modality, choice, onEnrolled }) {
  const { t } = useTranslation('biometric');
  const { feedback } = useAdapters();
  const [images, setImages] = useState([]);
  const [cardEnrollment, setCardEnrollment] = useState(null);
  const [error, setError] = useState(null);
  const check = useCallableMutation('checkBiometricCaptures', { meta: { isReadOnly: true } });
  const { submit, isSubmitting } = useAuthorizedRequest('enrollBiometric');
  const { cardTap, writeTemplate, isFinishing } = useTemplateWrite({
    onSuccess: onEnrolled,
    onError: setError,
  });
  const requiredCount = ENROLLMENT_CAPTURE_COUNTS[modality];

  async function enroll(allImages) {
    const params = { ...choice, modality, images: allImages };
    const { state, result, refusal } = await submit(params, {
      summary: t(`enroll.titles.${modality}`),
    });
    if (state !== 'succeeded') return setError(refusal);
    if (!choice.cardId) return onEnrolled();
    setCardEnrollment(result);
    return writeTemplate(result);
  }

  function addImage(image) {
    const nextImages = [...images, image];
    const acceptImage = () => {
      feedback.vibrate('success');
      setImages(nextImages);
      if (nextImages.length === requiredCount) enroll(nextImages);
    };
    setError(null);
    check.mutate({ modality, images: nextImages }, { onSuccess: acceptImage, onError: setError });
  }

  return {
    captureCount: images.length,
    requiredCount,
    needsCard: Boolean(cardEnrollment),
    isBusy: check.isPending || isSubmitting || isFinishing,
    error,
    cardTap,
    addImage,
    resume() {
      setError(null);
      return cardEnrollment ? writeTemplate(cardEnrollment) : enroll(images);
    },
    restart() {
      setError(null);
      setImages([]);
      setCardEnrollment(null);
    },
  };
}
