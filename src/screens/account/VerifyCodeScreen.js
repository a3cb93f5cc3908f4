import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.js';
import { useCodeVerification } from '../../hooks/useSignIn.js';
import { CodeStep } from './CodeStep.js';

export function VerifyCodeScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const { phone, resendAt } = route.params;
  const { mutateAsync } = useCodeVerification({
    onSuccess: ({ isRegistered }) => navigation.replace(isRegistered ? 'EnterPin' : 'Register'),
  });
  return (
    <Screen title={t('code.title')}>
      <CodeStep
        phone={phone}
        resendAt={resendAt}
        onSubmit={(code) => mutateAsync({ phone, code })}
      />
    </Screen>
  );
}
