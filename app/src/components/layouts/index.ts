export { CardGrid } from './CardGrid';
export { Column, Row } from './Flex';
export { List } from './List';
export { Screen, type ScreenProps } from './Screen';
export { Section } from './Section';
export { Separator } from './Separator';
export { DragHandle, SortableList } from './SortableList';
export { ScreenFocusContext } from './ScreenFocusContext';
