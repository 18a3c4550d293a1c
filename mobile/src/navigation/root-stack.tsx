import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { ScopeContext, scopeOf } from '@/hooks/use-scope';
import { currentMembership, rightsKey, useSession } from '@/services/auth/session';
import { palette } from '@/theme';
import { layoutFor } from './layout';
import type { SomeScreens } from './screen-table';
import { LayoutContext, navigator } from './use-open';

const Stack = createNativeStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page, primary: palette.brand } };

interface Props {
  screens: SomeScreens;
  tabs?: ComponentType;
  /** These outlive the screens, and can use the scope and open screens. */
  children?: ReactNode;
}

export function RootStack({ screens, tabs, children }: Props) {
  const session = useSession();
  const layout = useMemo(() => layoutFor(session, screens), [session, screens]);
  const membership = currentMembership(session);
  const scope = useMemo(
    () => membership && scopeOf(membership, session.storeId ?? null),
    [membership, session.storeId],
  );
  // A new key discards every open screen, with whatever it was showing under the old rights or store.
  const key = JSON.stringify([layout.first, membership && rightsKey(membership), session.storeId]);

  return (
    <ScopeContext value={scope}>
      <LayoutContext value={layout}>
        <NavigationContainer key={key} ref={navigator} theme={theme} documentTitle={{ enabled: false }}>
          <Stack.Navigator initialRouteName={layout.first} screenOptions={{ headerShown: false }}>
            {tabs && layout.tabs.length > 0 && <Stack.Screen name="Tabs" component={tabs} />}
            {layout.stack.map(
              (name) => screens[name] && <Stack.Screen key={name} name={name} component={screens[name].component} />,
            )}
          </Stack.Navigator>
        </NavigationContainer>
        {children}
      </LayoutContext>
    </ScopeContext>
  );
}
