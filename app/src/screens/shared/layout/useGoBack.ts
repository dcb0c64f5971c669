import {
  CommonActions,
  useLinkBuilder,
  useRoute,
} from '@react-navigation/native';
import { useStackNavigation } from '@/hooks/navigation';
import { getParentRoute } from './parentRoute';

/**
 * Returns the header's Back action. After a reload or a link, only the Dashboard
 * is below the screen, so Back opens the screen's parent instead.
 */
export function useGoBack(): () => void {
  const navigation = useStackNavigation();
  const route = useRoute();
  const { buildHref } = useLinkBuilder();

  return () => {
    const [dashboard, secondRoute] = navigation.getState().routes;
    // Only a route that was opened by its address has a `path`.
    const isLinked = route.path !== undefined && route.key === secondRoute?.key;
    const parent = isLinked ? getParentRoute(route) : undefined;
    if (!parent) return navigation.goBack();
    navigation.dispatch(
      CommonActions.reset({
        index: 1,
        routes: [
          { name: 'Dashboard', key: dashboard?.key },
          { ...parent, path: buildHref(parent.name, parent.params) },
        ],
      }),
    );
  };
}
