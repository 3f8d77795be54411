import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Overlays, toast } from '../../src/components/kit';

const Stack = createNativeStackNavigator();

export function setWidth(width) {
  act(() => Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } }));
}

beforeEach(() => setWidth(390));
afterEach(() => act(() => toast.hide()));

/** Renders a component as the only screen of a navigator, with toasts and dialogs. */
export function renderScreen(Component, params) {
  return render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Shown" component={Component} initialParams={params} />
      </Stack.Navigator>
      <Overlays root />
    </NavigationContainer>,
  );
}
