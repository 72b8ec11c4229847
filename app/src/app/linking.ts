import type { Role } from '@porchlight/domain';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../hooks/navigation';
import type { PageDefinition } from './pages';
import { pagesFor } from './tabs';

const pathsOf = (pages: [string, PageDefinition][]) =>
  Object.fromEntries(pages.map(([name, { path, alias, parse }]) => [name, { path, alias, parse }]));

/** A deep link opens above the first page, so that Back always has somewhere to go. */
export function linkingFor(role: Role | undefined): LinkingOptions<StackParams> {
  const { tabs, stack } = pagesFor(role);
  return {
    prefixes: ['porchlight://'],
    config: {
      initialRouteName: role ? 'Tabs' : 'SignIn',
      screens: { ...(role && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(stack) },
    },
  };
}
