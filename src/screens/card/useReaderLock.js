import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../hooks/usePreference.js';
import { useSession } from '../../hooks/useSession.js';
import { useToastedRequest } from '../../hooks/useToastedRequest.js';

/** The point whose reader this phone is, or null. It outlasts a restart of the app. */
export function useReaderPointId() {
  return usePreference(`readerPointId:${useSession().deviceId}`, null);
}

/** Keeps the phone in reader mode until its owner authenticates. Returns whether that is under way. */
export function useReaderLock(pointId) {
  const { t } = useTranslation('card');
  const navigation = useNavigation();
  const [, setReaderPointId] = useReaderPointId();
  const { sendRequest, isSubmitting } = useToastedRequest('leaveReaderMode');

  const storePointId = useEffectEvent(setReaderPointId);
  useEffect(() => {
    storePointId(pointId);
  }, [pointId]);

  usePreventRemove(true, async ({ data }) => {
    if (!(await sendRequest({ pointId }, { summary: t('reader.leaveSummary') }))) return;
    await setReaderPointId(null);
    navigation.dispatch(data.action);
  });

  return isSubmitting;
}
