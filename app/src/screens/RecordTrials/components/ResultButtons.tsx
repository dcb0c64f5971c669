import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { Row } from '@/components/layouts';
import { Typography } from '@/components/texts';
import { Icon, Touchable } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { useIsOpening } from '../useIsOpening';

const SIZES = {
  medium: { height: 56, direction: 'row', iconSize: 24, variant: 'bodyStrong' },
  large: { height: 112, direction: 'column', iconSize: 36, variant: 'heading' },
} as const;
type Size = keyof typeof SIZES;

const Surface = styled(Touchable)<{ $size: Size; $isMet: boolean }>`
  flex: 1;
  flex-direction: ${({ $size }) => SIZES[$size].direction};
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.xs}px;
  min-height: ${({ $size }) => SIZES[$size].height}px;
  padding: ${({ theme }) => theme.space.sm}px;
  border: 2px solid
    ${({ theme, $isMet }) => ($isMet ? theme.tones.success.fill : theme.colors.fieldBorder)};
  border-radius: 28px;
  background-color: ${({ theme, $isMet }) => ($isMet ? theme.tones.success.fill : theme.colors.card)};
`;

interface ResultButtonsProps {
  size: Size;
  /** Distinguishes the buttons' names where a screen has several pairs. */
  subject?: { name: string; goal: string };
  /** Called for every press, however quick. */
  onPress(isMet: boolean): void;
}

export function ResultButtons({
  size,
  subject,
  onPress,
}: ResultButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { isSpaceLimited } = useWindowLayout();
  const { colors, tones } = useTheme();
  const isOpening = useIsOpening();
  const { iconSize, variant } = SIZES[size];

  function renderButton(isMet: boolean): ReactElement {
    const result = isMet ? t('filing.met') : t('filing.notMet');
    const color = isMet ? tones.success.onFill : colors.heading;
    return (
      <Surface
        $size={size}
        $isMet={isMet}
        disabled={isOpening}
        aria-label={
          subject ? t('trials.resultFor', { result, ...subject }) : result
        }
        onPress={() => onPress(isMet)}>
        {!isSpaceLimited && (
          <Icon
            name={isMet ? 'check' : 'close'}
            size={iconSize}
            color={color}
          />
        )}
        <Typography
          variant={variant}
          color={color}
          align="center"
          selectable={false}
          maxFontSizeMultiplier={1.4}>
          {result}
        </Typography>
      </Surface>
    );
  }

  return (
    <Row gap="md" align="stretch">
      {renderButton(false)}
      {renderButton(true)}
    </Row>
  );
}
