import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { RoomGate } from '@/components/room/RoomGate';
import type { Routes } from '@/config/routes';
import { useLayout } from '@/hooks/useLayout';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { AssistantScreen } from '@/screens/AssistantScreen';
import { EditRoomScreen } from '@/screens/EditRoomScreen';
import { ExportScreen } from '@/screens/ExportScreen';
import { InvitesScreen } from '@/screens/InvitesScreen';
import { NewRoomScreen } from '@/screens/NewRoomScreen';
import { ParticipantsScreen } from '@/screens/ParticipantsScreen';
import { ReportsScreen } from '@/screens/ReportsScreen';
import { RoomScreen } from '@/screens/RoomScreen';
import { RoomsScreen } from '@/screens/RoomsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { Frame, roomIdOf } from './Frame';

const Stack = createStackNavigator<Routes>();

const gated = (hostOnly: boolean) =>
  function Gated({ route, children }: { route: { params?: object }; children: ReactNode }) {
    const roomId = roomIdOf(route) ?? '';
    return (
      <RoomGate key={roomId} roomId={roomId} hostOnly={hostOnly}>
        {children}
      </RoomGate>
    );
  };

const forParticipants = gated(false);
const forHost = gated(true);

export function Screens(): ReactNode {
  const reducedMotion = useReducedMotion();
  const { hasSidebar } = useLayout();
  return (
    <Stack.Navigator
      layout={({ state, children }) => <Frame route={state.routes[state.index]}>{children}</Frame>}
      screenOptions={{
        headerShown: false,
        // Without it the web's cards grow with their content, and nothing scrolls.
        cardStyle: { flex: 1 },
        animation: reducedMotion || hasSidebar ? 'none' : undefined,
        // A phone's hidden screen would lose its scroll position.
        detachPreviousScreen: Platform.OS === 'web',
        gestureEnabled: Platform.OS === 'ios',
      }}
    >
      <Stack.Screen name="Rooms" component={RoomsScreen} />
      <Stack.Screen name="NewRoom" component={NewRoomScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Group screenLayout={forParticipants}>
        <Stack.Screen name="Room" component={RoomScreen} />
        <Stack.Screen name="Participants" component={ParticipantsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Group>
      <Stack.Group screenLayout={forHost}>
        <Stack.Screen name="EditRoom" component={EditRoomScreen} />
        <Stack.Screen name="Invites" component={InvitesScreen} />
        <Stack.Screen name="Assistant" component={AssistantScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
