import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';
import { roomIdOf } from '@/config/routes';
import { useLayout } from './useLayout';

interface GoTo {
  rooms: () => void;
  room: (roomId: string) => void;
  screen: (name: 'NewRoom' | 'Settings') => void;
  /** These two wait for a request, and leave me where I am if I have moved on by then. */
  roomAfter: (joining: Promise<string>) => Promise<void>;
  roomsAfter: (leaving: Promise<void>, roomId: string) => Promise<void>;
}

type Route = { name: string; params?: object };

const isConversation = ({ name, params = {} }: Route): boolean =>
  name === 'Room' && !('message' in params);

/** Top-level moves. Each closes any form or page. Beside a sidebar, Back retraces the rooms. */
export function useGoTo(): GoTo {
  const navigation = useNavigation();
  const { hasSidebar } = useLayout();

  const rebuild = (build: (routes: Route[]) => Route[]): void =>
    navigation.dispatch((state: NavigationState) => {
      const routes = build(state.routes);
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });

  const open = (next: Route): void =>
    rebuild((routes) => {
      const last = routes.findLast(isConversation);
      const trail = routes.slice(0, last ? routes.indexOf(last) + 1 : 1);
      if (last && roomIdOf(last) === roomIdOf(next)) return trail;
      return [...(hasSidebar ? trail : routes.slice(0, 1)), next];
    });

  const rooms = (): void => rebuild((routes) => routes.slice(0, 1));
  const room = (roomId: string): void => open({ name: 'Room', params: { roomId } });
  const here = () => navigation.getState()?.routes.at(-1);

  return {
    rooms,
    room,
    screen: (name) => open({ name }),
    async roomAfter(joining) {
      const from = here()?.key;
      const roomId = await joining;
      if (here()?.key === from) room(roomId);
    },
    async roomsAfter(leaving, roomId) {
      await leaving;
      if (roomIdOf(here() ?? {}) === roomId) rooms();
    },
  };
}
