// An assignment that is open beside the table is a step in the tabs' history, so that Back closes
// it, on Android and in a browser.
import { CommonActions } from '@react-navigation/native';
import type {
  NavigationAction,
  ParamListBase,
  Router,
  TabNavigationState,
} from '@react-navigation/native';
import type { AssignmentsParams } from '../hooks/navigation';

type Tabs = TabNavigationState<ParamListBase>;

const hasPane = ({ routes, index }: Tabs) =>
  Boolean((routes[index]?.params as AssignmentsParams | undefined)?.selected);

/** The current tab comes last: twice with a pane, and once without. */
function withPaneStep(tabs: Tabs): Tabs {
  const [earlier, last] = [tabs.history.slice(0, -1), tabs.history.slice(-1)];
  const hasStep = earlier.at(-1)?.key === last[0]?.key;
  if (hasStep === hasPane(tabs)) return tabs;
  return { ...tabs, history: hasStep ? earlier : [...tabs.history, ...last] };
}

export function paneInHistory<Action extends NavigationAction>(
  router: Router<Tabs, Action>,
): Partial<Router<Tabs, Action>> {
  return {
    getStateForAction(tabs, action, options) {
      const close = CommonActions.setParams({ selected: undefined }) as Action;
      const isClosing = action.type === 'GO_BACK' && hasPane(tabs);
      const next = router.getStateForAction(tabs, isClosing ? close : action, options);
      return next?.stale === false ? withPaneStep(next) : next;
    },
  };
}
