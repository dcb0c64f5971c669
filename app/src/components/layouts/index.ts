// SortableList is imported by its path, since Sign-in would otherwise load Reanimated.
export { AsideList } from './AsideList';
export { BelowFold, useItemsAboveFoldFirst } from './BelowFold';
export { CardGrid } from './CardGrid';
export { Column, Row } from './Flex';
export { List } from './List';
export { ListDetail } from './ListDetail';
export { PaneList } from './PaneList';
export { Screen, type ScreenProps } from './Screen';
export { ScreenFocusContext } from './ScreenFocusContext';
export { Section } from './Section';
export { SectionedList } from './SectionedList';
export { Separator } from './Separator';
export { SideBySide } from './SideBySide';
