import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { IsPageOnTop } from '../components/modals';
import { usePageFocus } from '../platform/pageFocus';

// A covered page does no work. In a browser it also has no size, and a list that measured its
// rows then would draw every one of them.
export function WhileOnTop({ children }: { children: ReactNode }) {
  const isOnTop = useIsFocused();
  usePageFocus(isOnTop);
  const [wasOnTop, setWasOnTop] = useState(isOnTop);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- one last render lets its sheets close
  useLayoutEffect(() => setWasOnTop(isOnTop), [isOnTop]);
  return (
    <IsPageOnTop value={isOnTop}>
      <Freeze freeze={!isOnTop && !wasOnTop}>{children}</Freeze>
    </IsPageOnTop>
  );
}
