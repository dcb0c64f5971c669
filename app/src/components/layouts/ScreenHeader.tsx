import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import { PaneContext, useWindowLayout } from '@/themes';
import { Caption, Heading } from '../texts';
import { IconButton } from '../ui/controls/IconButton';
import { Column, Row } from './Flex';
import { useScreenHeading } from './useScreenHeading';

/** On a phone, a longer title needs the room that centering would take. */
const MAX_CENTERED_TITLE_LENGTH = 16;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  headerActions?: ReactNode;
}

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  min-height: ${({ theme }) => theme.sizes.header}px;
  padding: 4px 6px;
`;

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  headerActions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const pane = useContext(PaneContext);
  const headingProps = useScreenHeading(title, !pane?.isSecondary);
  const { sizes } = useTheme();
  const [actionsWidth, setActionsWidth] = useState(sizes.touchTarget);
  const { isWide, isSpaceLimited } = useWindowLayout();
  const isCentered =
    isWide || (!isSpaceLimited && title.length <= MAX_CENTERED_TITLE_LENGTH);
  return (
    <Bar>
      {/* Sides of equal width center the title. */}
      <Row style={{ minWidth: isCentered ? actionsWidth : sizes.touchTarget }}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </Row>
      <Column grow gap="none">
        <Heading
          size="small"
          {...headingProps}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}>
          {title}
        </Heading>
        {subtitle ? (
          <Caption align="center" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Caption>
        ) : null}
      </Column>
      <Row
        gap="none"
        justify="flex-end"
        style={{ minWidth: sizes.touchTarget }}
        onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}>
        {headerActions}
      </Row>
    </Bar>
  );
}
