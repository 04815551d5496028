import { CommonActions, useNavigation } from '@react-navigation/native';

interface GoTo {
  rooms: () => void;
  room: (roomId: string) => void;
  screen: (name: 'NewRoom' | 'Settings') => void;
}

/** Top-level moves. Each starts again from Rooms, so that the stack never piles up rooms. */
export function useGoTo(): GoTo {
  const navigation = useNavigation();
  const overRooms = (...routes: { name: string; params?: object }[]): void =>
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: routes.length,
        routes: [...state.routes.slice(0, 1), ...routes],
      }),
    );
  return {
    rooms: () => overRooms(),
    room: (roomId) => overRooms({ name: 'Room', params: { roomId } }),
    screen: (name) => overRooms({ name }),
  };
}
