import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useReaderPointId } from './useReaderLock.js';

/** Returns to reader mode at launch, so that restarting the app is no way out of it. */
export function ReaderModeListener() {
  const navigation = useNavigation();
  const [pointId] = useReaderPointId();
  useEffect(() => {
    if (pointId) navigation.navigate('CardReader', { pointId });
  }, [navigation, pointId]);
  return null;
}
