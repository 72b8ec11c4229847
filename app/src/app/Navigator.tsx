import type { Role } from '@porchlight/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Box } from '../components/common';
import { useSession } from '../hooks/useClient';
import { useIsWide } from '../hooks/useIsWide';
import { BottomBar, SideBar } from '../layouts';
import { useIsDark, usePalette } from '../theme';
import { linkingFor } from './linking';
import { paneInHistory } from './paneHistory';
import { currentTab, destinationsFor, HOME, pagesFor } from './tabs';
import { WhileOnTop } from './WhileOnTop';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// A phone keeps the page in view while the next slides over it, and `freezeOnBlur` waits for that.
const screenLayout = Platform.select({
  web: ({ children }: { children: ReactNode }) => <WhileOnTop>{children}</WhileOnTop>,
});

function Tabs() {
  const { role } = useSession().user;
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      UNSTABLE_router={paneInHistory}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={screenLayout}
      tabBar={({ state, navigation }) =>
        !isWide && (
          <BottomBar
            destinations={destinationsFor(
              role,
              false,
              state.routeNames[state.index] ?? HOME,
              (tab) => navigation.navigate(tab, undefined, { merge: true }),
            )}
          />
        )
      }
    >
      {pagesFor(role).tabs.map(([name, { component, title }]) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tab.Navigator>
  );
}

function useNavigationTheme() {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { page, accent } = usePalette();
  return useMemo(
    () => ({ ...base, colors: { ...base.colors, background: page, primary: accent } }),
    [base, page, accent],
  );
}

/** Without a role it holds the pages for signing in. */
export function Navigator({ role }: { role: Role | undefined }) {
  const isWide = useIsWide();
  const linking = useMemo(() => linkingFor(role), [role]);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, 'Porchlight'].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        screenLayout={screenLayout}
        // Outside the stack, so that the side bar stays while a detail page is open.
        layout={({ state, navigation, children }) => (
          <Box className="flex-1 flex-row bg-page">
            {role && isWide && (
              <SideBar
                destinations={destinationsFor(role, true, currentTab(state.routes), (screen) =>
                  navigation.navigate('Tabs', { screen, merge: true }, { pop: true }),
                )}
              />
            )}
            <Box className="flex-1">{children}</Box>
          </Box>
        )}
      >
        {role && <Stack.Screen name="Tabs" component={Tabs} />}
        {pagesFor(role).stack.map(([name, { component, title }]) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
