import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useCallableQuery } from '../../hooks/useCallableQuery.js';
import { useSession } from '../../hooks/useSession.js';
import { useCodeRequest } from '../../hooks/useSignIn.js';
import { useToast } from '../../hooks/useToast.js';
import { CodeStep } from '../account/CodeStep.js';
import { PinResetStatus } from './PinResetStatus.js';
import { PinResetWarning } from './PinResetWarning.js';

/** The PIN reset of a registered device. The request and the new PIN each take a one-time code. */
export function ResetPinScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { showToast, showError } = useToast();
  const { phone } = useSession().user;
  const [newPin, setNewPin] = useState(null);
  const query = useCallableQuery('getPinResetOnDevice', {}, { gcTime: 0 });
  const codeRequest = useCodeRequest({ onError: showError });
  const request = useCallableMutation('requestPinResetOnDevice', {
    onSuccess: () => query.refetch({ cancelRefetch: false }).then(() => codeRequest.reset()),
  });
  const completion = useCallableMutation('completePinResetOnDevice', {
    onSuccess() {
      showToast(t('pin.changed'));
      navigation.goBack();
    },
  });

  function sendCode(pin = null) {
    setNewPin(pin);
    codeRequest.mutate(phone);
  }
  const submitCode = (code) =>
    newPin ? completion.mutateAsync({ code, newPin }) : request.mutateAsync({ code });

  return (
    <Screen title={t('pinReset.title')}>
      {codeRequest.isSuccess ? (
        <CodeStep phone={phone} resendAt={codeRequest.data.resendAt} onSubmit={submitCode} />
      ) : (
        <QueryState query={query}>
          {(reset) => (
            <>
              <PinResetStatus
                reset={reset}
                isBusy={codeRequest.isPending}
                onRequest={sendCode}
                onNewPin={sendCode}
              />
              <PinResetWarning />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
