// A browser's gestures need no root, so their libraries load only with the list that drags.
export { View as GestureRoot } from 'react-native';
