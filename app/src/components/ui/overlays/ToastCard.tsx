import { useEffect, useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Row } from '../../layouts/Flex';
import { Caption } from '../../texts';
import { Badge } from '../content/Badge';
import { Button, type Action } from '../controls/Button';
import { cardSurface } from '../content/Card';
import { moveFocus } from '../accessibility/focus';
import {
  hasHardwareKeyboard,
  useKeyboardShortcuts,
} from '../keyboard/keyboard';
import { messageIcons, type MessageTone } from '../feedback/messageTones';
import { SlideIn } from './SlideIn';
import { StatusDisc } from '../content/StatusDisc';
import { useToastTimeout } from './toastTimeout';
import { useAnnouncement } from '../accessibility/useAnnouncement';

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 8000;
/** Moves focus to the action, which Tab reaches only after the whole screen. */
const ACTION_KEY = 'F8';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: MessageTone;
  action?: Action;
}

const Surface = styled.View`
  ${cardSurface}
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 6px;
  padding-right: 6px;
  pointer-events: box-none;
`;

const Message = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.md}px;
  min-width: 60%;
  padding: 14px 8px 14px 14px;
  pointer-events: none;
`;

const Container = styled(SlideIn)`
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.formWidth}px;
`;

export function ToastCard({
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactElement {
  const { shadows } = useTheme();
  const toastRef = useRef<View>(null);
  const hasAction = action !== undefined;
  const timeoutMs = useToastTimeout(
    hasAction || tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
    hasAction,
    toastRef,
  );
  useAnnouncement(action ? `${message}. ${action.label}` : message);
  useKeyboardShortcuts(
    [
      {
        key: ACTION_KEY,
        run: () => toastRef.current && moveFocus(toastRef.current),
      },
    ],
    hasAction,
  );

  useEffect(() => {
    if (timeoutMs === null) return;
    const timer = setTimeout(onDismiss, timeoutMs);
    return () => clearTimeout(timer);
  }, [onDismiss, timeoutMs]);

  return (
    <Container pointerEvents="box-none">
      <Surface ref={toastRef} style={{ boxShadow: shadows.raised }}>
        <Message>
          <StatusDisc
            icon={messageIcons[tone]}
            tone={tone}
            variant="filled"
            size="small"
          />
          <Caption strong tone="heading">
            {message}
          </Caption>
        </Message>
        {action && (
          <Row gap="none">
            {hasHardwareKeyboard() && <Badge label={ACTION_KEY} />}
            <Button
              label={action.label}
              variant="tertiary"
              size="medium"
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          </Row>
        )}
      </Surface>
    </Container>
  );
}
