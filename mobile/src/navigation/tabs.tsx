import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { screens } from './screens';
import { TabBar } from './tab-bar';
import { LayoutContext } from './use-open';

const Tab = createBottomTabNavigator();

/** A browser would otherwise let the keyboard wander into the tabs behind. */
function TabPage({ children }: { children: ReactNode }) {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:hidden'}>{children}</View>;
}

export function Tabs() {
  const { tabs } = useContext(LayoutContext);
  return (
    // Not lazy: every tab fetches its data now, so that it works offline before it has been opened.
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
    >
      {tabs.map((name) => (
        <Tab.Screen key={name} name={name} component={screens[name].component} />
      ))}
    </Tab.Navigator>
  );
}
