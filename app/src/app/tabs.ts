import type { Role } from '@porchlight/domain';
import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { IconName } from '../components/common';
import type { TabParams } from '../hooks/navigation';
import type { Destination } from '../layouts';
import { PAGES } from './routes';

export type TabName = keyof TabParams;

const TABS: Record<TabName, { idle: IconName; active: IconName; onPhoneUnder?: TabName }> = {
  Assignments: { idle: 'clipboard-outline', active: 'clipboard' },
  Students: { idle: 'school-outline', active: 'school' },
  Routes: { idle: 'map-outline', active: 'map' },
  Team: { idle: 'people-outline', active: 'people' },
  // A phone's bar holds five.
  Overview: { idle: 'stats-chart-outline', active: 'stats-chart', onPhoneUnder: 'Profile' },
  Profile: { idle: 'person-outline', active: 'person' },
};

export const HOME: TabName = 'Assignments';

const TAB_NAMES = Object.keys(TABS) as TabName[];

/** The pages that this role may open, tabs apart from the rest. */
export function pagesFor(role: Role | undefined) {
  const allowed = Object.entries(PAGES).filter(([, { access }]) =>
    role ? access === 'staff' || access === role : access === 'signedOut',
  );
  return {
    tabs: TAB_NAMES.flatMap((tab) => allowed.filter(([name]) => name === tab)),
    stack: allowed.filter(([name]) => !(name in TABS)),
  };
}

/** The tab whose path the top page is under, or else the one that it was opened from. */
export function currentTab([tabs = {}, ...pages]: Partial<Route<string>>[]): string {
  const section = PAGES[pages.at(-1)?.name ?? '']?.path.split('/')[0];
  const owner = TAB_NAMES.find((tab) => PAGES[tab]?.path === section);
  return owner ?? getFocusedRouteNameFromRoute(tabs) ?? HOME;
}

export function destinationsFor(
  role: Role,
  isWide: boolean,
  focused: string,
  open: (tab: TabName) => void,
): Destination[] {
  const current = (!isWide && TABS[focused as TabName]?.onPhoneUnder) || focused;
  return pagesFor(role).tabs.flatMap(([name, { title }]) => {
    const { idle, active, onPhoneUnder } = TABS[name as TabName];
    if (onPhoneUnder && !isWide) return [];
    return {
      label: title,
      icon: name === current ? active : idle,
      current: name === current,
      onPress: () => open(name as TabName),
    };
  });
}
