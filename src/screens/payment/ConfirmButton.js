import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { useSession } from '../../hooks/useSession.js';

export function ConfirmButton({ total, ...buttonProps }) {
  const { t } = useTranslation('payment');
  const { publicKey } = useSession();
  return (
    <Button
      icon={publicKey ? 'fingerprint' : 'dialpad'}
      label={total ? t('confirm.submit', { total }) : t('actions.confirm')}
      {...buttonProps}
    />
  );
}
