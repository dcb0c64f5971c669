// Sign-in imports its layouts by path, since this index would add FlashList to the first script.
export { AsideList } from './lists/AsideList';
export { BelowFold, useItemsAboveFoldFirst } from './BelowFold';
export { CardGrid } from './CardGrid';
export { Column, Row } from './Flex';
export { List } from './lists/List';
export { ListDetail } from './ListDetail';
export { PaneList } from './lists/PaneList';
export { Screen, type ScreenProps } from './Screen';
export { ScreenFocusContext } from './ScreenFocusContext';
export { Section } from './Section';
export { SectionedList } from './lists/SectionedList';
export { Separator } from './Separator';
export { SideBySide } from './SideBySide';
export { DragHandle, SortableList } from './lists/SortableList';
