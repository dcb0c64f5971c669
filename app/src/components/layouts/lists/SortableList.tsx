import { useContext, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { styled, useTheme } from 'styled-components/native';
import { Icon } from '../../ui/content/Icon';
import { BottomClearanceContext } from '../BottomClearanceContext';

/** How far, in points, a fast finger may move before the drag activates. The library's 5 cancels quick drags. */
const ACTIVATION_FAIL_OFFSET = 200;

interface SortableListProps<Item> {
  data: Item[];
  /** Each item must contain a DragHandle. */
  renderItem: SortableGridRenderItem<Item>;
  /** Called when a drag has changed the order. */
  onReorder(items: Item[]): void;
  header?: ReactNode;
}

/** A non-virtualized list that scrolls while an item is dragged to its edge, for a Screen with `scroll={false}`. */
export function SortableList<Item extends { id: string }>({
  onReorder,
  header,
  ...gridProps
}: SortableListProps<Item>): ReactElement {
  const { space, sizes, motion } = useTheme();
  const bottomClearance = useContext(BottomClearanceContext);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: space.lg,
        paddingTop: space.md,
        paddingHorizontal: sizes.pageMargin,
        paddingBottom: bottomClearance + space.lg,
      }}>
      {header}
      <Sortable.Grid
        {...gridProps}
        customHandle
        hapticsEnabled
        scrollableRef={scrollRef}
        rowGap={space.md}
        overDrag="vertical"
        dragActivationDelay={0}
        dragActivationFailOffset={ACTIVATION_FAIL_OFFSET}
        enableActiveItemSnap={false}
        activeItemScale={motion.isReduced ? 1 : 1.02}
        dropAnimationDuration={motion.durationMs}
        inactiveItemOpacity={1}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) onReorder(data);
        }}
      />
    </Animated.ScrollView>
  );
}

const Grip = styled.View`
  align-items: center;
  justify-content: center;
  width: ${({ theme }) => theme.sizes.touchTarget}px;
  height: ${({ theme }) => theme.sizes.touchTarget}px;
  cursor: pointer;
`;

export function DragHandle({ label }: { label: string }): ReactElement {
  return (
    <Sortable.Handle>
      <Grip accessible role="img" aria-label={label}>
        <Icon name="drag-indicator" tone="secondary" />
      </Grip>
    </Sortable.Handle>
  );
}
