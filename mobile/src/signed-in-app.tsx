import { useEffect } from 'react';
import { loadDeferredParts } from '@/components/deferred';
import { LowStockAlerts } from '@/features/alerts/components/low-stock-alerts';
import { AccessNews } from '@/features/members/components/access-news';
import { RootStack } from '@/navigation/root-stack';
import { screens } from '@/navigation/screens';
import { Tabs } from '@/navigation/tabs';

// Lets the first screens fetch their data before the heavy libraries take the line.
const HEAD_START_MS = 2000;

export function SignedInApp() {
  useEffect(() => {
    const timer = setTimeout(loadDeferredParts, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <RootStack screens={screens} tabs={Tabs}>
        <LowStockAlerts />
      </RootStack>
      <AccessNews />
    </>
  );
}
