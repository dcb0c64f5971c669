import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type RouteParams = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

/** The stack's navigation object, typed by the routes in `navigation/routes`. */
export function useStackNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
