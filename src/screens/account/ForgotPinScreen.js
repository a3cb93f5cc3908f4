import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useCallableQuery } from '../../hooks/useCallableQuery.js';
import { useToast } from '../../hooks/useToast.js';
import { PinResetStatus } from '../profile/PinResetStatus.js';
import { useSignInErrorHandler } from './useSignInErrorHandler.js';

/** The PIN reset of a sign-in that has proved the phone number and registered no device. */
export function ForgotPinScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { showToast } = useToast();
  const onError = useSignInErrorHandler();
  const query = useCallableQuery('getPinReset', {}, { gcTime: 0 });
  const request = useCallableMutation('requestPinReset', { onError });
  const completion = useCallableMutation('completePinReset', {
    onError,
    onSuccess() {
      showToast(t('pinReset.doneSignIn'));
      navigation.reset({ index: 1, routes: [{ name: 'SignIn' }, { name: 'EnterPin' }] });
    },
  });

  return (
    <Screen title={t('pinReset.title')}>
      <QueryState query={query}>
        {(reset) => (
          <PinResetStatus
            reset={reset}
            isBusy={request.isPending || completion.isPending}
            onRequest={() => request.mutate()}
            onNewPin={(newPin) => completion.mutate({ newPin })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
