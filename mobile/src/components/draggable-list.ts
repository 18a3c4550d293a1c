// Gives the library's download a name. Load this with `deferred`.
export { default as DraggableList } from 'react-native-draggable-flatlist';
