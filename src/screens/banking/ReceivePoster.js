import { getBankName } from '@tich/domain/bankAccounts';
import { createVietQrPayload } from '@tich/domain/qr/createVietQrPayload';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { FittedText } from '../../components/FittedText.js';
import { QrPoster } from '../../components/QrPoster.js';
import { useFormat } from '../../hooks/useFormat.js';

/** The VietQR code of `account`, with the details that a payer would otherwise type. */
export function ReceivePoster({ account, terms, ref }) {
  const { t } = useTranslation('banking');
  const { formatMoney } = useFormat();
  const { bankBin, accountNumber, holderName } = account;
  return (
    <QrPoster
      ref={ref}
      title={holderName}
      subtitle={`${getBankName(bankBin)} · ${accountNumber}`}
      payload={createVietQrPayload({ bankBin, accountNumber, ...terms })}
      caption={t('receive.caption')}
    >
      {terms.amount !== null && (
        <FittedText variant="title">{formatMoney(terms.amount)}</FittedText>
      )}
      {Boolean(terms.note) && <AppText align="center">{terms.note}</AppText>}
    </QrPoster>
  );
}
