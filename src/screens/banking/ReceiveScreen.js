import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Skeleton } from '../../components/Skeleton.js';
import { WalletPicker } from '../../components/WalletPicker.js';
import { radii, spacing } from '../../constants/theme.js';
import { useImageExport } from '../../hooks/useImageExport.js';
import { useToast } from '../../hooks/useToast.js';
import { CreateWalletOffer } from '../payment/CreateWalletOffer.js';
import { ArrivalBanner } from './ArrivalBanner.js';
import { BankAccountPicker } from './BankAccountPicker.js';
import { NoBankAccounts } from './NoBankAccounts.js';
import { ReceivePoster } from './ReceivePoster.js';
import { NO_TERMS, ReceiveTermsSheet } from './ReceiveTermsSheet.js';
import { useReceiveDestination } from './useReceiveDestination.js';

const KINDS = ['wallet', 'bankAccount'];

function DestinationPicker({ kind, choices, ...pickerProps }) {
  if (choices.length < 2) return null;
  // This screen is held out to the payer, so it shows no balance.
  return kind === 'wallet' ? (
    <WalletPicker wallets={choices} isBalanceHidden {...pickerProps} />
  ) : (
    <BankAccountPicker accounts={choices} {...pickerProps} />
  );
}

function ReceiveButtons({ hasTerms, onEditTerms, imageExport }) {
  const { t } = useTranslation('banking');
  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={t(hasTerms ? 'receive.editTerms' : 'receive.addTerms')}
        onPress={onEditTerms}
        style={styles.button}
      />
      <Button
        icon="share-variant-outline"
        label={t('actions.share')}
        isLoading={imageExport.isBusy}
        onPress={imageExport.shareImage}
        style={styles.button}
      />
    </View>
  );
}

/** Params: `walletId`, optional. */
export function ReceiveScreen({ route }) {
  const { t } = useTranslation('banking');
  const { showToast, showError } = useToast();
  const { kind, setKind, query, account, selectAccount } = useReceiveDestination(
    route.params?.walletId,
  );
  const { viewRef, ...imageExport } = useImageExport(`tich-${account?.holderName}`);
  const [terms, setTerms] = useState(NO_TERMS);
  const [isEditingTerms, setIsEditingTerms] = useState(false);
  const hasTerms = terms.amount !== null || terms.note !== '';

  const copyAction = {
    icon: 'content-copy',
    label: t('receive.copy'),
    onPress: () =>
      setStringAsync(account.accountNumber).then(() => showToast(t('receive.copied')), showError),
  };
  const footer = account && (
    <ReceiveButtons {...{ hasTerms, imageExport }} onEditTerms={() => setIsEditingTerms(true)} />
  );
  return (
    <Screen title={t('receive.title')} actions={account ? [copyAction] : []} footer={footer}>
      <SegmentedControl
        options={KINDS.map((value) => ({ value, label: t(`receive.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'wallet' && <ArrivalBanner />}
      <QueryState
        query={query}
        skeleton={<Skeleton height={440} radius={radii.dialog} />}
        empty={kind === 'wallet' ? <CreateWalletOffer /> : <NoBankAccounts />}
      >
        {(choices) => (
          <>
            <ReceivePoster ref={viewRef} account={account} terms={terms} />
            <DestinationPicker
              {...{ kind, choices }}
              label={t('receive.into')}
              value={account.id}
              onChange={selectAccount}
            />
          </>
        )}
      </QueryState>
      <ReceiveTermsSheet
        isVisible={isEditingTerms}
        hasTerms={hasTerms}
        onChange={setTerms}
        onClose={() => setIsEditingTerms(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
