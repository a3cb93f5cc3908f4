import { zodResolver } from '@hookform/resolvers/zod';
import { getBankName } from '@tich/domain/bankAccounts';
import { bankAccountSchema } from '@tich/domain/schemas/banking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useToast } from '../../hooks/useToast.js';
import { BankAccountFields } from './BankAccountFields.js';
import { BankCodeSheet } from './BankCodeSheet.js';

const resolver = zodResolver(bankAccountSchema);
const meta = { isReadOnly: true };

/** The form, and the name enquiry of the account that it now holds. */
function useAccountForm(scannedAccount) {
  const form = useForm({ resolver, defaultValues: { bankBin: null, accountNumber: '' } });
  const lookup = useCallableMutation('lookUpBankAccount', { meta });
  const lookUpAccount = form.handleSubmit((values) => lookup.mutate(values));

  const fillForm = useEffectEvent((values) => {
    form.reset(values, { keepDefaultValues: true });
    lookup.mutate(values);
  });
  useEffect(() => {
    if (scannedAccount) fillForm(scannedAccount);
  }, [scannedAccount]);

  const account = bankAccountSchema.safeParse(useWatch({ control: form.control })).data;
  const isLookedUp = account && JSON.stringify(account) === JSON.stringify(lookup.variables);
  return { form, account, lookUpAccount, lookup: isLookedUp ? lookup : {} };
}

/** Params: `scannedAccount`, `{ bankBin, accountNumber }`, when it returns from the scanner. */
export function AddBankAccountScreen({ navigation, route }) {
  const { t } = useTranslation('banking');
  const { showToast, showError } = useToast();
  const { form, account, lookup, lookUpAccount } = useAccountForm(route.params?.scannedAccount);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const [linkRequest, setLinkRequest] = useState(null);
  const codeRequest = useCallableMutation('requestBankLink', {
    meta,
    onSuccess: (request) => setLinkRequest(request),
    onError: (error) => showError(error),
  });
  const requestCode = () => codeRequest.mutate(account);
  const holderName = lookup.data?.holderName;
  const bankName = getBankName(account?.bankBin);

  function finishLinking() {
    setLinkRequest(null);
    showToast(t('link.linked'));
    allowLeaving();
    navigation.goBack();
  }

  const footer = holderName ? (
    <Button label={t('link.submit')} isLoading={codeRequest.isPending} onPress={requestCode} />
  ) : (
    <Button label={t('actions.continue')} isLoading={lookup.isPending} onPress={lookUpAccount} />
  );
  return (
    <Screen title={t('link.title')} footer={footer}>
      <OfflineBanner />
      <Card>
        <BankAccountFields control={form.control} onSubmit={lookUpAccount} />
      </Card>
      <ErrorBanner error={lookup.error} />
      <Card isList>
        {holderName ? (
          <ListRow
            icon="account-check-outline"
            tone="success"
            title={holderName}
            subtitle={t('link.holder')}
          />
        ) : (
          <ListRow
            icon="qrcode-scan"
            tone="accent"
            title={t('link.scan')}
            subtitle={t('link.scanDetail')}
            onPress={() => navigation.navigate('ScanBankAccount')}
          />
        )}
      </Card>
      {Boolean(holderName) && (
        <Banner icon="shield-check-outline" message={t('link.consent', { bankName })} />
      )}
      {linkRequest && (
        <BankCodeSheet
          key={linkRequest.linkRequestId}
          linkRequest={linkRequest}
          bankName={bankName}
          isResending={codeRequest.isPending}
          onResend={requestCode}
          onLinked={finishLinking}
          onClose={() => setLinkRequest(null)}
        />
      )}
    </Screen>
  );
}
