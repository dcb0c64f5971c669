import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { Typography } from '../../texts';
import type { Action } from '../controls/Button';
import { Icon } from '../content/Icon';
import { scaleWithText } from '../content/scaleWithText';
import { Touchable } from '../controls/Touchable';
import { useAnnouncement } from '../accessibility/useAnnouncement';

/** The strip never scrolls away, so larger text would leave little of the screen. */
const MAX_FONT_SCALE = 1.5;

interface StatusStripProps {
  message: string;
  tone?: 'warning' | 'error';
  action?: Action;
}

const Strip = styled.View<{ $background: string }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 0px ${({ theme }) => theme.sizes.pageMargin}px;
  background-color: ${({ $background }) => $background};
`;

const Message = styled(Typography)`
  padding: ${({ theme }) => theme.space.sm}px 0px;
`;

const ActionButton = styled(Touchable)`
  justify-content: center;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: 0px ${({ theme }) => theme.space.sm}px;
`;

const ActionLabel = styled(Typography)`
  text-decoration-line: underline;
`;

/** A full-width connection or sync status, for Screen's `banner` slot. */
export function StatusStrip({
  message,
  tone = 'warning',
  action,
}: StatusStripProps): ReactElement {
  const { colors, tones } = useTheme();
  const { background, foreground } = {
    warning: {
      background: tones.warning.fill,
      foreground: tones.warning.onFill,
    },
    error: { background: tones.error.text, foreground: colors.card },
  }[tone];
  useAnnouncement(message);
  return (
    <Strip $background={background}>
      <Icon
        name={tone === 'error' ? 'error-outline' : 'cloud-off'}
        size={scaleWithText(18)}
        color={foreground}
      />
      <Message
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        variant="small"
        color={foreground}>
        {message}
      </Message>
      {action && (
        <ActionButton aria-label={action.label} onPress={action.onPress}>
          <ActionLabel
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant="small"
            color={foreground}>
            {action.label}
          </ActionLabel>
        </ActionButton>
      )}
    </Strip>
  );
}
