import {
  createContext,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import type {
  GridCellProps,
  GridRowProps,
  GridViewportProps,
} from './gridElementProps';
import { getCellLength, getCellOffset } from './gridGeometry';

const SCROLL_VIEW_PROPS = {
  bounces: false,
  overScrollMode: 'never',
  keyboardShouldPersistTaps: 'handled',
  scrollEventThrottle: 1,
} as const;

// Hundreds of cells mount during a scroll, so these styles skip styled-components' parsing.
const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { borderBottomWidth: 1 },
  bodyRow: { position: 'absolute', left: 0, right: 0 },
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderRightWidth: 1,
  },
  pinned: { position: 'absolute', top: 0, bottom: 0, zIndex: 1 },
});

const ScrollXContext = createContext<Animated.Value | number>(0);

/**
 * The header row scrolls sideways with the rows, because one ScrollView holds both.
 * The first column is translated by the native driver, as React Native's sticky headers are.
 */
export function GridViewport({
  label,
  metrics,
  rowCount,
  columnCount,
  headerRow,
  children,
  onScroll,
  ref,
}: GridViewportProps): ReactElement {
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  useImperativeHandle(ref, () => ({
    scrollTo({ x, y }) {
      horizontalRef.current?.scrollTo({ x, animated: false });
      verticalRef.current?.scrollTo({ y, animated: false });
    },
  }));

  // A new event would be detached and attached natively on each render, and could miss a scroll position.
  const handleHorizontalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          onScroll({ x: nativeEvent.contentOffset.x }),
      }),
    [scrollX, onScroll],
  );

  return (
    <Animated.ScrollView
      {...SCROLL_VIEW_PROPS}
      ref={horizontalRef}
      horizontal
      contentContainerStyle={styles.grow}
      onScroll={handleHorizontalScroll}>
      <View
        role="grid"
        aria-label={label}
        style={[
          styles.grow,
          { width: getCellOffset(metrics.columns, columnCount) },
        ]}>
        <ScrollXContext value={scrollX}>
          {headerRow}
          <ScrollView
            {...SCROLL_VIEW_PROPS}
            ref={verticalRef}
            contentContainerStyle={{
              height: (rowCount - 1) * metrics.rows.cellLength,
            }}
            onScroll={({ nativeEvent }) =>
              onScroll({ y: nativeEvent.contentOffset.y })
            }>
            {children}
          </ScrollView>
        </ScrollXContext>
      </View>
    </Animated.ScrollView>
  );
}

export function GridRow({
  rowIndex,
  metrics: { rows },
  children,
}: GridRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="row"
      style={[
        styles.row,
        { height: getCellLength(rows, rowIndex), borderColor: colors.hairline },
        rowIndex === 0
          ? { backgroundColor: colors.subtle }
          : [styles.bodyRow, { top: (rowIndex - 1) * rows.cellLength }],
      ]}>
      {children}
    </View>
  );
}

function PinnedSlot({
  width,
  children,
}: {
  width: number;
  children: ReactNode;
}): ReactElement {
  const translateX = useContext(ScrollXContext);
  return (
    <Animated.View
      style={[styles.pinned, { width, transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  );
}

export function GridCell({
  rowIndex,
  columnIndex,
  metrics,
  label,
  backgroundColor,
  onPress,
  children,
}: GridCellProps): ReactElement {
  const { colors, tones } = useTheme();
  const width = getCellLength(metrics.columns, columnIndex);
  const cell = (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress({ rowIndex, columnIndex })}
      style={({ pressed }) => [
        styles.cell,
        {
          width,
          left: getCellOffset(metrics.columns, columnIndex),
          borderColor: colors.hairline,
          backgroundColor: pressed ? tones.primary.tint : backgroundColor,
        },
      ]}>
      {children}
    </Pressable>
  );
  return columnIndex === 0 ? (
    <PinnedSlot width={width}>{cell}</PinnedSlot>
  ) : (
    cell
  );
}
