import { BANKS } from '@tich/domain/banks';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField.js';
import { OptionPicker } from '../../components/OptionPicker.js';
import { BankBadge } from './BankBadge.js';

// The banks with the most personal accounts come first, and the others alphabetically.
const LEADING_BINS = [
  '970436',
  '970422',
  '970407',
  '970418',
  '970415',
  '970405',
  '970416',
  '970432',
];

function getRank({ bin }) {
  return LEADING_BINS.includes(bin) ? LEADING_BINS.indexOf(bin) : LEADING_BINS.length;
}

const BANK_OPTIONS = BANKS.filter(({ isBank }) => isBank)
  .sort(
    (first, second) =>
      getRank(first) - getRank(second) || first.shortName.localeCompare(second.shortName),
  )
  .map(({ bin, code, shortName, name }) => ({
    value: bin,
    label: shortName,
    description: code.toLowerCase() === shortName.toLowerCase() ? name : `${code} · ${name}`,
    leading: <BankBadge bankBin={bin} />,
  }));

export function BankAccountFields({ control, onSubmit }) {
  const { t } = useTranslation('banking');
  return (
    <>
      <FormField
        control={control}
        name="bankBin"
        component={OptionPicker}
        label={t('link.bank')}
        placeholder={t('link.chooseBank')}
        options={BANK_OPTIONS}
        isSearchable
      />
      <FormField
        control={control}
        name="accountNumber"
        label={t('link.accountNumber')}
        // Some banks allow letters. iOS starts on its digits; Android shows the full keyboard.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={30}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
