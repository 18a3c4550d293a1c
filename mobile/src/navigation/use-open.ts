import { CommonActions, createNavigationContainerRef, StackActions, useRoute } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';
import type { Layout, ScreenName, ScreenParams } from './screen-table';

export const navigator = createNavigationContainerRef();
export const LayoutContext = createContext<Layout>({ first: 'SignIn', tabs: [], stack: [] });

type Destination<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [name: Name, params?: ScreenParams[Name]]
  : [name: Name, params: ScreenParams[Name]];

export function useOpen() {
  const { tabs, stack } = useContext(LayoutContext);
  return useMemo(() => {
    const isTab = (name: ScreenName) => tabs.some((tab) => tab === name);
    return {
      /** Whether the screen exists for this person. Show a link to it only if so. */
      canOpen: (name: ScreenName) => isTab(name) || stack.includes(name),
      open: <Name extends ScreenName>(...[name, params]: Destination<Name>) =>
        navigator.dispatch(
          isTab(name)
            ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
            : CommonActions.navigate(name, params),
        ),
      /** Opens a screen in place of this one, as a new record's detail replaces its form. */
      replace: <Name extends ScreenName>(...[name, params]: Destination<Name>) =>
        navigator.dispatch(StackActions.replace(name, params)),
      /** Goes back to a screen that is already open, with new parameters. */
      backTo: <Name extends ScreenName>(...[name, params]: Destination<Name>) =>
        navigator.dispatch(
          isTab(name) ? StackActions.popTo('Tabs', { screen: name, params }) : StackActions.popTo(name, params),
        ),
      /** Goes back by that many screens. */
      back: (screens = 1) => navigator.dispatch(StackActions.pop(screens)),
    };
  }, [tabs, stack]);
}

export const useParams = <Name extends ScreenName>(): ScreenParams[Name] => useRoute().params as ScreenParams[Name];
