import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useToast } from '../../hooks/useToast.js';
import { useToastedRequest } from '../../hooks/useToastedRequest.js';

/** Blocks `card` at once, or unblocks it with authentication. Both functions take `params`. */
export function CardBlockRow({ card, params, blockFunctionName, unblockFunctionName }) {
  const { t } = useTranslation('card');
  const { showToast, showError } = useToast();
  const { sendRequest, isSubmitting } = useToastedRequest(unblockFunctionName);
  const blocking = useCallableMutation(blockFunctionName, {
    onSuccess: () => showToast(t('block.done')),
    onError: showError,
  });

  const unblockCard = () =>
    sendRequest(params, {
      summary: t('unblock.summary', { last4: card.last4 }),
      successMessage: t('unblock.done'),
    });
  const rowProps =
    card.status === 'blocked'
      ? {
          icon: 'lock-open-variant-outline',
          tone: 'success',
          title: t('unblock.title'),
          subtitle: t('unblock.subtitle'),
          onPress: unblockCard,
        }
      : {
          icon: 'lock-outline',
          tone: 'error',
          title: t('block.title'),
          subtitle: t('block.subtitle'),
          onPress: () => blocking.mutate(params),
        };
  return <ListRow {...rowProps} isDisabled={isSubmitting || blocking.isPending} />;
}
