import { StatusBar } from 'expo-status-bar';
import { Suspense, lazy, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Spinner } from '@/components/controls';
import { Crash } from '@/components/frame/Crash';
import { useAppearance } from '@/hooks/useAppearance';
import { useLaunch } from '@/hooks/useLaunch';
import { PlatformRoot } from '@/platform/PlatformRoot';
import { DisplayNameScreen } from '@/screens/DisplayNameScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { useSession } from '@/stores/session';
import { PALETTES, SchemeContext } from '@/theme';

// Sign-in is the first screen, and needs none of the navigator, the socket or Markdown.
const Workspace = lazy(() => import('@/navigation/Workspace'));

function SessionSwitch(): ReactNode {
  const user = useSession((session) => session.user);
  if (!user) return <SignInScreen />;
  if (user.needsName) return <DisplayNameScreen />;
  return (
    <Suspense fallback={<Spinner />}>
      <Workspace key={user.id} user={user} />
    </Suspense>
  );
}

export function App(): ReactNode {
  const ready = useLaunch();
  const scheme = useAppearance();
  return (
    <PlatformRoot>
      <SafeAreaProvider>
        <SchemeContext value={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {ready && (
            <View style={{ flex: 1, backgroundColor: PALETTES[scheme].canvas }}>
              <ErrorBoundary FallbackComponent={Crash}>
                <SessionSwitch />
              </ErrorBoundary>
            </View>
          )}
        </SchemeContext>
      </SafeAreaProvider>
    </PlatformRoot>
  );
}
