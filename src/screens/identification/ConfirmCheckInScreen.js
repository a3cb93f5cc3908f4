import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { Screen } from '../../components/Screen.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { useCheckInPreview } from '../../hooks/useCheckIns.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { CheckInForm } from './CheckInForm.js';

const UNUSABLE_CODE_ERRORS = [
  'unsupportedCode',
  'checkInCodeInvalid',
  'checkInCodeExpired',
  'checkInPointClosed',
  'liveCodeRequired',
];

/** Params: the scanned `payload`, and the `card` if the user touched one first. */
export function ConfirmCheckInScreen({ navigation, route }) {
  const { t } = useTranslation('identification');
  const getErrorText = useErrorText();
  const { payload, card } = route.params;
  const query = useCheckInPreview(payload);
  const scanAction = {
    label: t('confirm.scanAgain'),
    icon: 'qrcode-scan',
    onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
  };

  if (UNUSABLE_CODE_ERRORS.includes(query.error?.code)) {
    return (
      <Screen title={t('confirm.title')}>
        <EmptyState
          icon="qrcode-remove"
          tone="error"
          title={t('confirm.unusableTitle')}
          message={getErrorText(query.error)}
          action={scanAction}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={t('confirm.title')} query={query} skeleton={<SkeletonList rowCount={3} />}>
      {(preview) => (
        <CheckInForm key={payload} preview={preview} card={card} scanAction={scanAction} />
      )}
    </QueryScreen>
  );
}
