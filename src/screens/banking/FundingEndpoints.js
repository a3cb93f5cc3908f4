import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { WalletPicker } from '../../components/WalletPicker.js';
import { BankAccountPicker } from './BankAccountPicker.js';

/** The From and To pickers of a deposit or a withdrawal. */
export function FundingEndpoints({ control, action, wallets, accounts }) {
  const { t } = useTranslation('banking');
  const navigation = useNavigation();
  const walletField = { name: 'walletId', component: WalletPicker, wallets };
  const accountField = {
    name: 'bankAccountId',
    component: BankAccountPicker,
    accounts,
    headerAction: {
      label: t('funding.addAccount'),
      onPress: () => navigation.navigate('AddBankAccount'),
    },
  };
  const fieldByLabelKey =
    action === 'deposit'
      ? { from: accountField, to: walletField }
      : { from: walletField, to: accountField };

  return Object.entries(fieldByLabelKey).map(([labelKey, { headerAction, ...field }]) => (
    <Fragment key={labelKey}>
      <SectionHeader title={t(`funding.${labelKey}`)} action={headerAction} />
      <FormField control={control} label={t(`funding.${labelKey}`)} {...field} />
    </Fragment>
  ));
}
