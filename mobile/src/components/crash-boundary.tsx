import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, Placeholder } from '@/components/ui';
import { useSession } from '@/services/auth/session';
import { signOut } from '@/services/auth/sign-in';
import { reportCrash } from '@/services/crash-reports';

function Crashed({ resetErrorBoundary: resetError }: FallbackProps) {
  const { t } = useTranslation(['common', 'accounts']);
  const isSignedIn = useSession(({ me }) => me !== undefined);
  return (
    <ScrollView className="bg-page" contentContainerClassName="grow justify-center px-4 py-16">
      <StatusBar style="dark" />
      <Placeholder
        icon="alert-circle-outline"
        title={t('crashed')}
        detail={t('crashedDetail')}
        action={{ label: t('backToStart'), onPress: resetError }}
      />
      {/* The way out if what the device holds is the cause, since signing out erases it. */}
      {isSignedIn && <Button kind="link" label={t('accounts:signOut')} onPress={() => signOut().finally(resetError)} />}
    </ScrollView>
  );
}

/** Reports a screen that fails to draw, and offers a way back in its place. */
export const CrashBoundary = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash}>
    {children}
  </ErrorBoundary>
);
