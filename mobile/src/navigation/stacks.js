import { createNativeStackNavigator } from "@react-navigation/native-stack";

export const NO_HEADER = { headerShown: false };

/** A native stack of `{ routeName: Screen }`, which starts at the first. */
export const stackOf = (screens) => {
  const Stack = createNativeStackNavigator();
  return function ScreenStack() {
    return (
      <Stack.Navigator screenOptions={NO_HEADER}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    );
  };
};
