import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';

/** Each screen with its parameters. A feature adds its own by augmenting this interface. */
export interface Routes {
  Home: { screen: string } | undefined;
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Pick<Routes, keyof Routes>, Name>;

export type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { name: Name; params?: Routes[Name] }
    : { name: Name; params: Routes[Name] };
}[keyof Routes];

/** Opens a screen or, if it is already beneath this one for the same patient, goes back to it. */
export function useOpen(): (destination: Destination) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params, { pop: true })),
    [navigation],
  );
}
