import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

/** Returns `[value, setValue]` for a setting of this phone. `value` is undefined until it is read. */
export function usePreference(name, defaultValue) {
  const queryClient = useQueryClient();
  const storageKey = `preference:${name}`;
  const { data: value } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => JSON.parse(await AsyncStorage.getItem(storageKey)) ?? defaultValue,
    staleTime: 'static',
    networkMode: 'always',
  });
  const setValue = (nextValue) => {
    queryClient.setQueryData([storageKey], nextValue);
    return AsyncStorage.setItem(storageKey, JSON.stringify(nextValue));
  };
  return [value, setValue];
}
