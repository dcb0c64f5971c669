import {
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import { PaneContext, useIsCompactLandscape } from '@/themes';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from '../ui/keyboard/keyboardViews';
import { scaleWithText } from '../ui/content/scaleWithText';
import { useToastClearance } from '../ui/overlays/ToastProvider';
import { BottomClearanceContext } from './BottomClearanceContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollViewContext } from './ScrollViewContext';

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
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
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
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const isSecondaryPane = useContext(PaneContext)?.isSecondary ?? false;
  // In landscape, a footer above the keyboard would leave no room for the field.
  const liftsFooter = !useIsCompactLandscape();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollViewRef = scrollRef ?? ownScrollRef;

  const headerWidth = width === 'full' ? undefined : sizes.contentWidth;
  const formWidth = scaleWithText(sizes.formWidth);
  const maxWidth = width === 'form' ? formWidth : headerWidth;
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
      // A page has one banner and one main landmark, so a list beside its detail is a single landmark.
      role={isSecondaryPane ? 'navigation' : undefined}
      aria-label={isSecondaryPane ? title : undefined}
      enabled={!scroll}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <View
        role={isSecondaryPane || title === undefined ? undefined : 'banner'}>
        {title !== undefined && (
          <Constrained $maxWidth={headerWidth}>
            <ScreenHeader title={title} {...headerProps} />
          </Constrained>
        )}
        {/* A live region must be mounted before its content changes. */}
        {banner && !isSecondaryPane ? (
          <View role="status">{banner}</View>
        ) : null}
        {toolbar ? <Toolbar $maxWidth={maxWidth}>{toolbar}</Toolbar> : null}
      </View>
      <Main role={isSecondaryPane ? undefined : 'main'}>
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={(liftsFooter ? footerHeight : 0) + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              paddingBottom: bottomClearance,
            }}>
            <ScrollContent $maxWidth={maxWidth} $centered={centered}>
              <ScrollViewContext value={scrollViewRef}>
                {children}
              </ScrollViewContext>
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
        <KeyboardStickyView
          enabled={scroll && liftsFooter}
          offset={{ opened: insets.bottom }}>
          <FooterBar
            role="region"
            aria-label={t('common.footer')}
            style={{ paddingBottom: insets.bottom }}
            onLayout={event =>
              setMeasuredFooterHeight(event.nativeEvent.layout.height)
            }>
            <FooterContent $maxWidth={formWidth}>{footer}</FooterContent>
          </FooterBar>
        </KeyboardStickyView>
      ) : null}
    </Page>
  );
}
