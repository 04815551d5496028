import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

export function useNotificationsOn(): boolean {
  const userId = useSession(({ user }) => user?.id);
  return usePreferences(({ notifiedUserId }) => notifiedUserId === userId);
}
