import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

const STORAGE_KEY = 'tich.isSpeechMuted';
const QUERY_KEY = ['setting', STORAGE_KEY];

/** Whether this phone speaks incoming payments aloud. */
export function useSpeechSetting() {
  const queryClient = useQueryClient();
  const { data: isMuted = false } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await AsyncStorage.getItem(STORAGE_KEY)) === 'true',
    staleTime: 'static',
    networkMode: 'always',
  });
  const setIsMuted = (value) => {
    queryClient.setQueryData(QUERY_KEY, value);
    return AsyncStorage.setItem(STORAGE_KEY, String(value));
  };
  return { isMuted, setIsMuted };
}
