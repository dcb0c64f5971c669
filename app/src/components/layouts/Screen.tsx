import {
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { PaneContext } from '@/themes';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from '../ui/keyboardViews';
import { useToastClearance } from '../ui/ToastProvider';
import { BottomClearanceContext } from './BottomClearanceContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Space kept below the caret for the field's border and its error. */
const CARET_CLEARANCE = 56;

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Full-width content below the header, such as a StatusStrip. */
  banner?: ReactNode;
  /** Non-scrolling content inside the page margins, such as tabs or search. */
  toolbar?: ReactNode;
  /** Buttons pinned to the bottom edge, or above the open keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  width?: 'content' | 'form' | 'full';
  /** Pass false for a List: `children` then fill the page, with no margins. */
  scroll?: boolean;
  /** Centers scrolling content vertically. */
  centered?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

const Page = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Main = styled.View`
  flex: 1;
`;

const Constrained = styled.View<{ $maxWidth: number | undefined }>`
  align-self: center;
  width: 100%;
  ${({ theme, $maxWidth }) => $maxWidth && `max-width: ${$maxWidth + 2 * theme.sizes.pageMargin}px;`}
`;

const Toolbar = styled(Constrained)`
  gap: ${({ theme }) => theme.space.md}px;
  padding: 4px ${({ theme }) => theme.sizes.pageMargin}px;
`;

const ScrollContent = styled(Constrained)<{ $centered: boolean }>`
  flex-grow: 1;
  justify-content: ${({ $centered }) => ($centered ? 'center' : 'flex-start')};
  gap: ${({ theme }) => theme.space.xl}px;
  padding: 12px ${({ theme }) => theme.sizes.pageMargin}px 24px;
`;

const FixedContent = styled(Constrained)`
  flex: 1;
`;

const FloatingSlot = styled(Constrained)`
  position: absolute;
  align-items: flex-end;
  padding: ${({ theme }) => theme.sizes.pageMargin}px;
  pointer-events: box-none;
`;

const FooterBar = styled.View`
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.page};
`;

const FooterContent = styled(Constrained)`
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 12px ${({ theme }) => theme.sizes.pageMargin}px;
`;

/** The page layout of every screen. Without `title` it has no header. */
export function Screen({
  title,
  banner,
  toolbar,
  footer,
  floatingAction,
  width = 'content',
  scroll = true,
  centered = false,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const isSecondaryPane = useContext(PaneContext)?.isSecondary ?? false;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const headerWidth = width === 'full' ? undefined : sizes.contentWidth;
  const maxWidth = width === 'form' ? sizes.formWidth : headerWidth;
  const footerHeight = footer ? measuredFooterHeight : 0;
  const bottomInset = footer ? 0 : insets.bottom;
  const floatingHeight = floatingAction
    ? sizes.floatingButton + sizes.pageMargin
    : 0;
  const bottomClearance = bottomInset + floatingHeight;
  useToastClearance(footer ? footerHeight + floatingHeight : 0);

  // With the keyboard open, a fixed page shrinks as a whole. A scrolling page
  // keeps its size: it scrolls to the caret and its footer is translated.
  return (
    <Page
      enabled={!scroll}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      {title !== undefined && (
        <Constrained $maxWidth={headerWidth}>
          <ScreenHeader title={title} {...headerProps} />
        </Constrained>
      )}
      {!isSecondaryPane && banner}
      {toolbar ? <Toolbar $maxWidth={maxWidth}>{toolbar}</Toolbar> : null}
      <Main
        role={isSecondaryPane ? 'navigation' : 'main'}
        aria-label={isSecondaryPane ? title : undefined}>
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              paddingBottom: bottomClearance,
            }}>
            <ScrollContent $maxWidth={maxWidth} $centered={centered}>
              {children}
            </ScrollContent>
          </KeyboardAwareScrollView>
        ) : (
          <BottomClearanceContext value={bottomClearance}>
            <FixedContent $maxWidth={maxWidth}>{children}</FixedContent>
          </BottomClearanceContext>
        )}
        {floatingAction ? (
          <FloatingSlot $maxWidth={maxWidth} style={{ bottom: bottomInset }}>
            {floatingAction}
          </FloatingSlot>
        ) : null}
      </Main>
      {footer ? (
        <KeyboardStickyView enabled={scroll} offset={{ opened: insets.bottom }}>
          <FooterBar
            style={{ paddingBottom: insets.bottom }}
            onLayout={event =>
              setMeasuredFooterHeight(event.nativeEvent.layout.height)
            }>
            <FooterContent $maxWidth={sizes.formWidth}>{footer}</FooterContent>
          </FooterBar>
        </KeyboardStickyView>
      ) : null}
    </Page>
  );
}
