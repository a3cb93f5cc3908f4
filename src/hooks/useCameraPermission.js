import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from './useAdapters.js';

const QUERY_KEY = ['cameraPermission'];

/** `permission` is `{ status, canAskAgain }`. It is read again when the app returns from the settings. */
export function useCameraPermission() {
  const { scanner } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => scanner.getPermission(),
    networkMode: 'always',
  });

  return {
    permission,
    async requestPermission() {
      queryClient.setQueryData(QUERY_KEY, await scanner.requestPermission());
    },
    async openSettings() {
      await scanner.openSettings();
      await refetch();
    },
  };
}
