import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { useReturnHome } from '../../hooks/useReturnHome.js';
import { CheckInResultView } from './CheckInResultView.js';

export function CheckInResultScreen({ route }) {
  const { t } = useTranslation();
  const { answer, pointName } = route.params;
  const goHome = useReturnHome();
  return (
    <CheckInResultView
      answer={answer}
      title={pointName}
      onClose={goHome}
      footer={<Button variant="inverse" label={t('actions.done')} onPress={goHome} />}
    />
  );
}
