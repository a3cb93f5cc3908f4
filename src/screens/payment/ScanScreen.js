import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { parseQrPayload } from '@tich/domain/qr/parseQrPayload';
import { CodeScanner } from '../../components/CodeScanner.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { usePayeePrefetch } from '../../hooks/usePayee.js';
import { useToast } from '../../hooks/useToast.js';
import { SelectedCardBanner } from '../card/SelectedCardBanner.js';

const ROUTE_NAME_BY_CODE_TYPE = { checkIn: 'ConfirmCheckIn', card: 'CardCode' };

/** The Scan tab, and the CardScan route, whose `card` param pays or checks in. */
export function ScanScreen({ navigation, route }) {
  const card = route.params?.card;
  const { t } = useTranslation('payment');
  const { feedback } = useAdapters();
  const { showError } = useToast();
  const prefetchPayee = usePayeePrefetch();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  function openCode(payload) {
    const { type } = parseQrPayload(payload);
    feedback.vibrate(type === 'unsupported' ? 'error' : 'success');
    if (type === 'unsupported') {
      showError('unsupportedCode');
    } else if (type === 'payment') {
      const target = { type: 'code', payload };
      prefetchPayee(target);
      // Navigating renders synchronously. In a later task, the round trip overlaps that render.
      setTimeout(() =>
        navigation.navigate('ConfirmPayment', { target, card, walletId: card?.walletId }),
      );
    } else {
      navigation.navigate(ROUTE_NAME_BY_CODE_TYPE[type], { payload, card });
    }
  }

  const closeAction = {
    icon: 'close',
    label: t('actions.close'),
    onPress: () => (card ? navigation.goBack() : navigation.navigate('Home')),
  };
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <CodeScanner
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        header={
          <>
            <ScreenHeader
              title={t('tabs.Scan')}
              color="onDark"
              leadingAction={closeAction}
              actions={[]}
            />
            {card && <SelectedCardBanner card={card} />}
          </>
        }
        hint={t('scan.hint')}
        actions={[
          {
            icon: 'contactless-payment',
            label: t('home.actions.TouchCard'),
            onPress: () => navigation.navigate('TouchCard'),
          },
        ]}
        onScan={openCode}
      />
    </>
  );
}
