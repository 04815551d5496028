import { useNavigationState, type Route } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { RoomGate } from '@/components/room/RoomGate';
import { roomIdOf, type Routes } from '@/config/routes';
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
import { useSheetIsUnsaved } from '@/stores/sheet';
import { Frame } from './Frame';

const Stack = createStackNavigator<Routes>();

interface GateProps {
  route: Route<string>;
  hostOnly?: boolean;
  children: ReactNode;
}

function Gate({ route, hostOnly = false, children }: GateProps): ReactNode {
  const roomId = roomIdOf(route) ?? '';
  // Rooms that I have moved on from stay in the stack for Back, but draw nothing.
  const leftBehind = useNavigationState(({ routes }) => {
    const index = routes.findIndex(({ key }) => key === route.key);
    return index >= 0 && routes.slice(index).some((later) => roomIdOf(later) !== roomId);
  });
  if (leftBehind) return null;
  return (
    <RoomGate key={roomId} roomId={roomId} hostOnly={hostOnly}>
      {children}
    </RoomGate>
  );
}

export function Screens(): ReactNode {
  const reducedMotion = useReducedMotion();
  const { hasSidebar } = useLayout();
  const sheetIsUnsaved = useSheetIsUnsaved();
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
        keyboardHandlingEnabled: !sheetIsUnsaved,
        gestureEnabled: Platform.OS === 'ios',
      }}
    >
      <Stack.Screen name="Rooms" component={RoomsScreen} />
      <Stack.Screen name="NewRoom" component={NewRoomScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Group screenLayout={(screen) => <Gate {...screen} />}>
        <Stack.Screen name="Room" component={RoomScreen} />
        <Stack.Screen name="Participants" component={ParticipantsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Group>
      <Stack.Group screenLayout={(screen) => <Gate {...screen} hostOnly />}>
        <Stack.Screen name="EditRoom" component={EditRoomScreen} />
        <Stack.Screen name="Invites" component={InvitesScreen} />
        <Stack.Screen name="Assistant" component={AssistantScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
