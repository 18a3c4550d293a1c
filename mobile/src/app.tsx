import '@/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import * as Splash from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/crash-boundary';
import { deferred, loadDeferredParts } from '@/components/deferred';
import { GestureRoot } from '@/components/gesture-root';
import { Overlays } from '@/components/ui';
import { authScreens } from '@/features/auth/routes';
import { RootStack } from '@/navigation/root-stack';
import { queryClient } from '@/services/api/cache';
import { useSession } from '@/services/auth/session';
import { startCrashReports } from '@/services/crash-reports';
import { startUp } from '@/services/start-up';

const SignedInApp = deferred(async () => (await import('./signed-in-app')).SignedInApp);

void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN as string | undefined);
void Splash.preventAutoHideAsync();

export function App() {
  const [isReady, setIsReady] = useState(false);
  const isSignedIn = useSession((session) => session.me !== undefined);
  useEffect(() => {
    const started = startUp().finally(() => {
      setIsReady(true);
      Splash.hide();
    });
    return () => void started.then((stop) => stop());
  }, []);
  useEffect(() => {
    // Not before Sign in has been drawn, which running this code would delay.
    if (isReady) loadDeferredParts();
  }, [isReady]);

  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={isSignedIn ? 'light' : 'dark'} />
          <CrashBoundary>
            {isReady && (isSignedIn ? <SignedInApp /> : <RootStack screens={authScreens} />)}
            <Overlays />
          </CrashBoundary>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
