import {
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import { useIsCompactLandscape, useWindowLayout } from '@/themes';
import { ScrollViewContext } from '../../layouts/ScrollViewContext';
import { Heading } from '../../texts';
import { IconButton } from '../controls/IconButton';
import { KeyboardAvoidingView } from '../keyboard/keyboardViews';
import { ModalLayer } from './ModalLayer';
import { SlideIn } from './SlideIn';

interface DialogProps {
  visible: boolean;
  title: string;
  /** Called for the close button, the backdrop, Android back and Escape. */
  onClose: () => void;
  /** Buttons pinned below the content. */
  footer?: ReactNode;
  /** Pass false when the content is a List: the dialog gets a fixed height. */
  scroll?: boolean;
  /** The `id` of the text that a browser's screen reader reads after the title. */
  descriptionId?: string;
  children?: ReactNode;
}

const Backdrop = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
  left: 0px;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const Viewport = styled(KeyboardAvoidingView)<{ $isCentered: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: ${({ $isCentered }) => ($isCentered ? 'center' : 'flex-end')};
`;

const Panel = styled(SlideIn)<{
  $isCentered: boolean;
  $hasFixedHeight: boolean;
}>`
  flex-shrink: 1;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.formWidth}px;
  border-radius: ${({ theme }) => theme.radii.dialog}px;
  background-color: ${({ theme }) => theme.colors.card};
  ${({ $hasFixedHeight }) => $hasFixedHeight && 'height: 640px;'}
  ${({ $isCentered }) => !$isCentered && 'border-bottom-left-radius: 0px; border-bottom-right-radius: 0px;'}
`;

const Header = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  padding: 12px 8px 4px 16px;
`;

const FixedContent = styled.View`
  flex: 1;
`;

const Footer = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
`;

const PinnedFooter = styled(Footer)`
  padding: 16px 16px 4px;
`;

function OpenDialog({
  title,
  onClose,
  footer,
  scroll = true,
  descriptionId,
  children,
}: Omit<DialogProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const { space, sizes, shadows } = useTheme();
  const { hasRail } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  // On iOS a covered field keeps the keyboard. An `autoFocus` field in `children` is focused after this.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // In landscape, a pinned footer above the keyboard would leave no room for a field.
  const scrollsFooter = useIsCompactLandscape() && scroll;
  const panelStyle = {
    marginTop: insets.top + space.lg,
    marginBottom: hasRail ? insets.bottom + space.lg : 0,
    paddingBottom: space.md + (hasRail ? 0 : insets.bottom),
    boxShadow: shadows.raised,
  };
  return (
    <ModalLayer
      label={title}
      descriptionId={descriptionId}
      onRequestClose={onClose}>
      <Viewport
        $isCentered={hasRail}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}>
        {/* A responder instead of a Pressable, which would take keyboard focus. */}
        <Backdrop
          onStartShouldSetResponder={() => true}
          onResponderRelease={event => {
            event.preventDefault();
            onClose();
          }}
        />
        <Panel
          $isCentered={hasRail}
          $hasFixedHeight={!scroll}
          style={panelStyle}
          onAccessibilityEscape={onClose}>
          <Header>
            <Heading numberOfLines={4}>{title}</Heading>
            <IconButton
              icon="close"
              tone="secondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </Header>
          {scroll ? (
            <ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={{
                gap: space.lg,
                paddingHorizontal: sizes.pageMargin,
                paddingVertical: space.xs,
              }}>
              <ScrollViewContext value={scrollViewRef}>
                {children}
              </ScrollViewContext>
              {footer && scrollsFooter ? <Footer>{footer}</Footer> : null}
            </ScrollView>
          ) : (
            <FixedContent>{children}</FixedContent>
          )}
          {footer && !scrollsFooter ? (
            <PinnedFooter>{footer}</PinnedFooter>
          ) : null}
        </Panel>
      </Viewport>
    </ModalLayer>
  );
}

/** A bottom sheet, centered in wide windows. Content mounts when it opens. */
export function Dialog({
  visible,
  ...dialogProps
}: DialogProps): ReactElement | null {
  return visible ? <OpenDialog {...dialogProps} /> : null;
}
