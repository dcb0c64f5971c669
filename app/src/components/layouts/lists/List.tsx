import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useWindowLayout, type SpaceStep } from '@/themes';
import { BottomClearanceContext } from '../BottomClearanceContext';
import { GridCellContext } from '../GridCellContext';
import { ListCell } from './ListCell';
import { ListItemFrame } from './ListItemFrame';
import { MultiColumnCell, ROW_SLACK } from './MultiColumnCell';
import { ScreenFocusContext } from '../ScreenFocusContext';
import { useScrollAnchoring } from './useScrollAnchoring';

/** FlashList's default on a phone. Its default in a browser mounts three screens of rows. */
const DRAW_DISTANCE = 250;
/** By default the first screen mounts two rows at a time, with a layout pass for each batch. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 16 };

interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'onEndReached' | 'onLoad' | 'overrideItemLayout'
> {
  data: readonly Item[];
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item, index: number) => string;
  /** `grid` has one, two or three columns, depending on the window width. */
  layout?: 'rows' | 'grid';
  /** Overrides the number of columns of a `grid`. */
  columnCount?: number;
  gap?: SpaceStep;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Shown when `data` is empty. */
  empty?: ReactElement | null;
  /** A new value scrolls to the top, as for the results of another search. */
  scrollResetKey?: string;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/**
 * A virtualized list with page margins, for a Screen with `scroll={false}`.
 * Item components are recycled, so they must not hold per-item state.
 */
export function List<Item>({
  renderItem,
  layout = 'rows',
  columnCount,
  gap = layout === 'grid' ? 'xl' : 'sm',
  header,
  footer,
  empty,
  scrollResetKey,
  ref,
  ...listProps
}: ListProps<Item>): ReactElement {
  const { space, sizes } = useTheme();
  const windowLayout = useWindowLayout();
  const bottomClearance = useContext(BottomClearanceContext);
  // In a browser the rows of a covered screen measure zero, so FlashList would mount them all.
  const isFrozen = !useContext(ScreenFocusContext) && Platform.OS === 'web';
  // FlashList has no `gap`, so each cell is padded by half of it.
  const cellPadding = space[gap] / 2;
  const numColumns =
    layout === 'grid' ? (columnCount ?? windowLayout.columnCount) : 1;
  const rowPadding = space[gap] - (numColumns > 1 ? ROW_SLACK : 0);
  const { data, keyExtractor } = listProps;
  const listId = useId();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const anchoringProps = useScrollAnchoring(listRef, {
    data,
    keyExtractor,
    numColumns,
    resetKey: scrollResetKey,
  });

  // A cell would otherwise keep the height of its neighbour in the previous grid.
  useLayoutEffect(() => {
    const list = listRef.current;
    return () => list?.clearLayoutCacheOnUpdate();
  }, [listRef, numColumns]);

  const renderCell = useCallback<ListRenderItem<Item>>(
    info => (
      <ListItemFrame
        itemId={`${listId}/${keyExtractor(info.item, info.index)}`}
        style={{
          flexGrow: 1,
          paddingHorizontal: cellPadding,
          paddingBottom: rowPadding,
        }}>
        <GridCellContext value={layout === 'grid'}>
          {renderItem(info)}
        </GridCellContext>
      </ListItemFrame>
    ),
    [renderItem, keyExtractor, listId, cellPadding, rowPadding, layout],
  );

  return (
    <Freeze freeze={isFrozen}>
      <FlashList
        {...listProps}
        {...anchoringProps}
        ref={listRef}
        overrideProps={OVERRIDE_PROPS}
        renderItem={renderCell}
        drawDistance={DRAW_DISTANCE}
        CellRendererComponent={numColumns > 1 ? MultiColumnCell : ListCell}
        numColumns={numColumns}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{
          paddingHorizontal: cellPadding,
          paddingBottom: space.lg,
        }}
        ListFooterComponent={footer}
        ListFooterComponentStyle={{
          paddingHorizontal: cellPadding,
          paddingTop: space.sm,
        }}
        ListEmptyComponent={empty}
        contentContainerStyle={{
          paddingTop: space.md,
          paddingHorizontal: sizes.pageMargin - cellPadding,
          paddingBottom: bottomClearance + space.lg,
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // In a browser, `on-drag` blurs the input on programmatic scrolls too.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      />
    </Freeze>
  );
}
