import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { useWindowLayout } from '@/themes';
import { Typography } from '../../texts';
import { findTabStop } from '../accessibility/tabStop';
import { scaleWithText } from '../content/scaleWithText';
import { Touchable } from './Touchable';

/** Width of the preceding tab that stays visible after scrolling. */
const SCROLL_INSET = 48;
/** A longer label wraps, so that the next tab stays in view on a phone. */
const MAX_LABEL_WIDTH = 184;
const DENSE_TAB_COUNT = 5;
const SMALL_PHONE_MAX_WIDTH = 384;

interface TabBarProps<Value extends string> {
  /** The tab list's accessible name. */
  label?: string;
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const Scroller = styled.ScrollView<{ $isDense: boolean }>`
  flex-grow: 0;
  flex-shrink: 0;
  margin: 0px
    ${({ theme, $isDense }) => ($isDense ? -theme.sizes.pageMargin : 0)}px;
`;

const TabList = styled.View`
  flex-direction: row;
  flex-grow: 1;
  padding: 0px 4px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.hairline};
`;

const Tab = styled(Touchable)<{ $isWide: boolean }>`
  flex-grow: ${({ $isWide }) => ($isWide ? 0 : 1)};
  align-items: center;
  justify-content: center;
  min-width: ${({ theme }) => theme.sizes.touchTarget}px;
  min-height: 48px;
  padding: 8px ${({ $isWide }) => scaleWithText($isWide ? 20 : 5)}px;
  outline-offset: -2px;
`;

const Indicator = styled.View`
  position: absolute;
  right: 4px;
  bottom: 0px;
  left: 4px;
  height: 3px;
  border-radius: 3px 3px 0px 0px;
  background-color: ${({ theme }) => theme.tones.primary.fill};
`;

/**
 * Belongs inside the page margins, which five or more tabs extend into on a
 * phone. Tabs that still overflow scroll horizontally.
 */
export function TabBar<Value extends string>({
  label,
  tabs,
  value,
  onChange,
}: TabBarProps<Value>): ReactElement {
  const { hasRail, isWide } = useWindowLayout();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef<Partial<Record<string, number>>>({});
  const tabStop = findTabStop(tabs, tab => tab.value === value);
  const isDense = !isWide && tabs.length >= DENSE_TAB_COUNT;
  const denseVariant = width <= SMALL_PHONE_MAX_WIDTH ? 'tiny' : 'small';

  const scrollToSelection = useCallback(() => {
    const offset = offsetsRef.current[value];
    if (offset === undefined) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, offset - SCROLL_INSET),
      animated: false,
    });
  }, [value]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <Scroller
      ref={scrollRef}
      $isDense={isDense}
      horizontal
      onLayout={scrollToSelection}
      keyboardShouldPersistTaps="handled"
      // A mouse cannot swipe to the tabs that overflow.
      showsHorizontalScrollIndicator={hasRail}
      alwaysBounceHorizontal={false}
      contentContainerStyle={{ flexGrow: 1 }}>
      <TabList role="tablist" aria-label={label}>
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Tab
              key={tab.value}
              $isWide={isWide}
              role="tab"
              aria-label={tab.label}
              aria-selected={isSelected}
              isTabStop={tab === tabStop}
              onLayout={({ nativeEvent: { layout } }) => {
                offsetsRef.current[tab.value] = layout.x;
                if (isSelected) scrollToSelection();
              }}
              onPress={() => onChange(tab.value)}>
              <Typography
                variant={isDense ? denseVariant : 'captionStrong'}
                tone={isSelected ? 'primary' : 'secondary'}
                align="center"
                numberOfLines={2}
                style={{ maxWidth: scaleWithText(MAX_LABEL_WIDTH) }}>
                {tab.label}
              </Typography>
              {isSelected && <Indicator />}
            </Tab>
          );
        })}
      </TabList>
    </Scroller>
  );
}
