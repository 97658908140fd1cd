import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useSetting } from '../contexts/useSettings';
import { ROUTES } from './features';
import { ProjectGuard } from './ProjectGuard';
import { TabBar, TABS } from './TabBar';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
/** A swipe from the edge of a canvas must pan the canvas, and not close the screen. */
const FULL_SCREEN_OPTIONS = { gestureEnabled: false };

const isTabRoot = (route) => TABS.some((tab) => tab.name === route.name);

/** Detail routes are registered in every stack, so any screen can open any other by name. */
const DETAIL_ROUTES = ROUTES.filter((route) => !isTabRoot(route));

function renderScreen({ name, getComponent, needsProject, isFullScreen }) {
  const renderLayout = ({ navigation, route, children }) => (
    <ErrorBoundary onGoBack={isTabRoot(route) ? undefined : () => navigation.goBack()}>
      {needsProject ? (
        <ProjectGuard navigation={navigation} route={route}>
          {children}
        </ProjectGuard>
      ) : (
        children
      )}
    </ErrorBoundary>
  );
  return (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={getComponent}
      layout={renderLayout}
      options={isFullScreen ? FULL_SCREEN_OPTIONS : undefined}
    />
  );
}

function TabStack({ tabName }) {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {ROUTES.filter((route) => route.name === tabName).map(renderScreen)}
      {DETAIL_ROUTES.filter((route) => !route.isFullScreen).map(renderScreen)}
    </Stack.Navigator>
  );
}

function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={`${name}Tab`}>
          {() => <TabStack tabName={name} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function RootNavigator() {
  const hasSeenWelcome = useSetting('hasSeenWelcome');
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {DETAIL_ROUTES.map(renderScreen)}
    </Stack.Navigator>
  );
}
