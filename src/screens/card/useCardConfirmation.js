import { useTranslation } from 'react-i18next';
import { useDialog } from '../../hooks/useDialog.js';

/** Returns `confirmAction(keyPrefix)`, which asks before an action on `card` that has no undo. */
export function useCardConfirmation({ last4 }) {
  const { t } = useTranslation('card');
  const { confirm } = useDialog();
  return (keyPrefix) =>
    confirm({
      title: t(`${keyPrefix}.question`, { last4 }),
      message: t(`${keyPrefix}.consequence`),
      confirmLabel: t(`${keyPrefix}.confirm`),
      isDestructive: true,
    });
}
