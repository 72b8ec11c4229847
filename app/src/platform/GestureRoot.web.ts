// A browser's gestures need no root, so the library can wait until a list is dragged.
export { View as GestureRoot } from 'react-native';
