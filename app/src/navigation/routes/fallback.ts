import { NotFoundScreen } from '@/screens/NotFound/NotFoundScreen';

export const fallbackRoutes = {
  NotFound: { screen: NotFoundScreen, linking: '*' },
};
