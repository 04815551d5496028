import { StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { Routes } from '@/config/routes';

/** Shows a message in its context, on a screen of its own, so that Back returns to my place. */
export function useOpenMessage(): (messageId: string) => void {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<Routes, 'Room'>>();
  const move = params.message ? StackActions.replace : StackActions.push;
  return (message) => navigation.dispatch(move('Room', { roomId: params.roomId, message }));
}
