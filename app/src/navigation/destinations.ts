import type { IconName } from '@/components/ui';

/** The items of the drawer and the rail, in order. */
export const destinations = [
  { route: 'Dashboard', icon: 'dashboard' },
  { route: 'Inbox', icon: 'inbox' },
  { route: 'Review', icon: 'photo-library' },
  { route: 'Matrices', icon: 'grid-on' },
  { route: 'Settings', icon: 'settings' },
] as const satisfies {
  route: keyof ReactNavigation.RootParamList;
  icon: IconName;
}[];

export type Destination = (typeof destinations)[number];
