import '@/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import * as Splash from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/crash-boundary';
import { Overlays } from '@/components/ui';
import { LowStockAlerts } from '@/features/alerts/components/low-stock-alerts';
import { AccessNews } from '@/features/members/components/access-news';
import { RootStack } from '@/navigation/root-stack';
import { queryClient } from '@/services/api/cache';
import { useSession } from '@/services/auth/session';
import { startCrashReports } from '@/services/crash-reports';
import { startUp } from '@/services/start-up';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN as string | undefined);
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

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={isSignedIn ? 'light' : 'dark'} />
          <CrashBoundary>
            {isReady && (
              <RootStack>
                <LowStockAlerts />
              </RootStack>
            )}
            <AccessNews />
            <Overlays />
          </CrashBoundary>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
