import { useSync } from '@/stores/sync';

export const useIsOffline = (): boolean => useSync(({ connection }) => connection === 'offline');
