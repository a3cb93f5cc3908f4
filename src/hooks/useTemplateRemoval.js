import { useTranslation } from 'react-i18next';
import { useCallableMutation } from './useCallableMutation.js';
import { useCardTap } from './useCardTap.js';
import { useDialog } from './useDialog.js';
import { useToast } from './useToast.js';
import { callFunction } from '../services/functionsService.js';

/** Removes a template after a question, then offers to wipe its remains from one of `activeCards`. */
export function useTemplateRemoval(activeCards) {
  const { t } = useTranslation('biometric');
  const { confirm } = useDialog();
  const { showToast, showError } = useToast();
  const cardTap = useCardTap();
  const removal = useCallableMutation('removeBiometric', { onError: showError });

  async function offerErasure(cardId) {
    const isAccepted = await confirm({
      title: t('erase.title'),
      message: t('erase.message'),
      confirmLabel: t('erase.confirm'),
      cancelLabel: t('erase.cancel'),
    });
    const startErasure = (challenge) =>
      callFunction('startTemplateErasure', { cardId, ...challenge });
    if (isAccepted && (await cardTap.writeCard(startErasure))) {
      showToast(t('erase.done'));
    }
  }

  function reportRemoval(_result, { cardId }) {
    if (activeCards.some(({ id }) => id === cardId)) offerErasure(cardId);
    else showToast(t('remove.done'));
  }

  async function removeTemplate({ modality, cardId }) {
    const isConfirmed = await confirm({
      title: t(`remove.titles.${modality}`),
      message: t('remove.message'),
      confirmLabel: t('actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ modality, cardId }, { onSuccess: reportRemoval });
  }

  return { cardTap, removeTemplate };
}
