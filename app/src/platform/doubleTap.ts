// The app can show the next page between the two halves of a double tap. The second half must not
// press whatever has come to lie under the finger.

/** A phone's press, or a browser's click. */
export interface Press {
  timeStamp: number;
  currentTarget: unknown;
  nativeEvent: {
    pageX: number;
    pageY: number;
    timestamp?: number;
    pointerType?: string;
    detail?: number;
  };
}

const DOUBLE_TAP_MS = 400;
const SAME_SPOT_POINTS = 24;

let last = { x: 0, y: 0, time: -Infinity, control: undefined as unknown };

/** Takes note of a press, and says whether to ignore it. A control that `repeats` takes both. */
export function isStrayTap({ nativeEvent, timeStamp, currentTarget }: Press, repeats = false) {
  // A phone's `timestamp` is when the finger lifted, however long the app then took to hear of it.
  const { pageX: x, pageY: y, timestamp: time = timeStamp, pointerType, detail = 0 } = nativeEvent;
  // A key or a screen reader presses at no point.
  if (!x && !y) return false;
  const isSoonAndNear =
    time - last.time < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT_POINTS;
  // A mouse's clicks are counted by the computer, at the speed that its owner chose.
  const isSecond = pointerType === 'mouse' ? detail > 1 : isSoonAndNear;
  const isStray = isSecond && !(repeats && currentTarget === last.control);
  if (!isStray) last = { x, y, time, control: currentTarget };
  return isStray;
}
