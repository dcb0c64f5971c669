import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { PaneContext, useWindowLayout } from '@/themes';

interface ListDetailProps {
  /** Without it, `detail` fills the page. */
  list?: ReactNode;
  /** The selected item's screen. Where only one pane fits, it replaces `list`. */
  detail?: ReactNode;
  /** Fills the second pane while there is no `detail`. Without it, `list` fills the page. */
  placeholder?: ReactNode;
}

interface PaneProviderProps {
  /** Undefined for a pane that fills the page. */
  width: number | undefined;
  /** The edge that borders the other pane, and so has no safe area inset. */
  innerEdge: 'left' | 'right';
  isSecondary: boolean;
  children: ReactNode;
}

const Panes = styled.View`
  flex: 1;
  flex-direction: row;
  background-color: ${({ theme }) => theme.colors.page};
`;

const ListPane = styled.View`
  border-right-color: ${({ theme }) => theme.colors.hairline};
`;

const DetailPane = styled.View`
  flex: 1;
  justify-content: center;
`;

function PaneProvider({
  width,
  innerEdge,
  isSecondary,
  children,
}: PaneProviderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const pane = useMemo(
    () => (width === undefined ? undefined : { width, isSecondary }),
    [width, isSecondary],
  );
  const paneInsets = useMemo(
    () => (pane ? { ...insets, [innerEdge]: 0 } : insets),
    [pane, insets, innerEdge],
  );
  return (
    <PaneContext value={pane}>
      <SafeAreaInsetsContext value={paneInsets}>
        {children}
      </SafeAreaInsetsContext>
    </PaneContext>
  );
}

/**
 * Two Screens side by side where `hasTwoPanes`, and one of them otherwise.
 * `detail` stays mounted across that breakpoint, so resizing keeps its input.
 */
export function ListDetail({
  list,
  detail,
  placeholder,
}: ListDetailProps): ReactElement {
  const { hasTwoPanes, listPaneWidth, pageWidth } = useWindowLayout();
  const hasDetail = Boolean(detail);
  const isSplit =
    hasTwoPanes && Boolean(list) && (hasDetail || Boolean(placeholder));
  return (
    <Panes>
      {(isSplit || !hasDetail) && (
        <ListPane
          style={
            isSplit
              ? { width: listPaneWidth, borderRightWidth: 1 }
              : { flex: 1 }
          }>
          <PaneProvider
            width={isSplit ? listPaneWidth : undefined}
            innerEdge="right"
            isSecondary={hasDetail}>
            {list}
          </PaneProvider>
        </ListPane>
      )}
      {(isSplit || hasDetail) && (
        <DetailPane role={hasDetail ? undefined : 'complementary'}>
          <PaneProvider
            width={isSplit ? pageWidth - listPaneWidth : undefined}
            innerEdge="left"
            isSecondary={false}>
            {hasDetail ? detail : placeholder}
          </PaneProvider>
        </DetailPane>
      )}
    </Panes>
  );
}
