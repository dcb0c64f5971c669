// SortableList is imported by its path, since Sign-in would otherwise load Reanimated.
export { BelowFold, useItemsAboveFoldFirst } from './BelowFold';
export { CardGrid } from './CardGrid';
export { Column, Row } from './Flex';
export { List } from './List';
export { ListDetail } from './ListDetail';
export { Screen, type ScreenProps } from './Screen';
export { Section } from './Section';
export { Separator } from './Separator';
export { ScreenFocusContext } from './ScreenFocusContext';
