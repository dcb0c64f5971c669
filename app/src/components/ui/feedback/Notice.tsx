import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row } from '../../layouts/Flex';
import { Caption } from '../../texts';
import { Button, type Action } from '../controls/Button';
import { Icon, type IconName } from '../content/Icon';
import { scaleWithText } from '../content/scaleWithText';
import { messageIcons, type MessageTone } from './messageTones';
import { useAnnouncement } from '../accessibility/useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  /** An `error` notice is announced. */
  tone?: MessageTone;
  icon?: IconName;
  actions?: readonly Action[];
  children?: ReactNode;
}

const Container = styled.View<{ $tone: MessageTone }>`
  flex-direction: row;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 12px 14px;
  border: 1px solid ${({ theme, $tone }) => theme.tones[$tone].fill};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;

export function Notice({
  message,
  title,
  tone = 'info',
  icon = messageIcons[tone],
  actions = [],
  children,
}: NoticeProps): ReactElement {
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <Container $tone={tone}>
      <Icon name={icon} size={scaleWithText(20)} tone={tone} />
      <Column grow gap="sm">
        <Column accessible role={isError ? 'alert' : undefined} gap="none">
          {title ? (
            <Caption strong tone={tone}>
              {title}
            </Caption>
          ) : null}
          <Caption tone="body">{message}</Caption>
        </Column>
        {children}
        {actions.length > 0 && (
          <Row wrap>
            {actions.map(action => (
              <Button
                key={action.label}
                {...action}
                variant="secondary"
                size="small"
              />
            ))}
          </Row>
        )}
      </Column>
    </Container>
  );
}
