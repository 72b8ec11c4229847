import type { AssignmentDetail } from '@porchlight/domain';
import type { RouteLink } from '../../../components/assignments/TodayStrip';
import type { AssignmentList } from '../../../hooks/assignments/useAssignmentList';
import type { ListView } from '../../../hooks/assignments/useListView';
import type { Selection } from '../../../hooks/assignments/useSelection';

/** What the cards of a phone and the table of a tablet are both made from. */
export interface ListScreenProps {
  greeting: string;
  list: AssignmentList;
  listView: ListView;
  selection: Selection;
  /** An advocate's. */
  routeLink?: RouteLink;
  /** A coordinator's. */
  assigning?: { onNew: () => void; onFromFile: () => void; disabledBecause?: string };
  onOpen: (assignment: AssignmentDetail) => void;
}
