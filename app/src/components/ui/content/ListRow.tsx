import { useContext, type ReactElement, type ReactNode } from 'react';
import { css, styled } from 'styled-components/native';
import { GridCellContext } from '../../layouts/GridCellContext';
import { Body, Caption } from '../../texts';
import { cardSurface } from './Card';
import { Icon } from './Icon';
import { SelectionIndicator } from '../inputs/SelectionIndicator';
import { Touchable } from '../controls/Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates `title` to this number of lines. */
  titleLines?: number;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** Controls, rendered as siblings of the row's own button. Wide ones wrap below it. */
  actions?: ReactNode;
  /** Non-interactive content below the subtitle, such as badges. */
  children?: ReactNode;
  onPress?: () => void;
  /** A shortcut for an action that also has a visible control. */
  onLongPress?: () => void;
  /** Makes the row a checkbox, which `onPress` toggles. */
  checked?: boolean;
  /** Highlights the row whose detail is open beside the list. */
  isCurrent?: boolean;
  /** `plain` has no surface, for use inside a Card or Dialog. */
  variant?: 'card' | 'plain';
  'aria-label'?: string;
}

const Container = styled.View<{
  $isCard: boolean;
  $isCurrent: boolean;
  $grow: boolean;
}>`
  flex-grow: ${({ $grow }) => ($grow ? 1 : 0)};
  flex-direction: row;
  flex-wrap: wrap;
  align-content: center;
  justify-content: flex-end;
  align-items: center;
  ${({ $isCard }) => $isCard && cardSurface}
  ${({ theme, $isCurrent }) => $isCurrent && `border-color: ${theme.tones.primary.fill}; background-color: ${theme.tones.primary.tint};`}
`;

interface ContentProps {
  $isCard: boolean;
  $hasActions: boolean;
}

const contentStyle = css<ContentProps>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.md}px;
  min-height: ${({ $isCard }) => ($isCard ? 64 : 52)}px;
  padding: ${({ $isCard }) => ($isCard ? '12px 14px' : '8px 0px')};
  border-radius: ${({ theme }) => theme.radii.card}px;
  ${({ $hasActions }) => $hasActions && 'min-width: 60%; padding-right: 4px;'}
`;

const StaticContent = styled.View<ContentProps>`
  ${contentStyle}
`;

const PressableContent = styled(Touchable)<ContentProps>`
  ${contentStyle}
`;

const Texts = styled.View`
  flex: 1;
`;

const Details = styled.View`
  gap: ${({ theme }) => theme.space.xs}px;
  margin-top: ${({ theme }) => theme.space.xs}px;
`;

const Trailing = styled.View`
  align-items: flex-end;
  max-width: 45%;
`;

const Actions = styled.View`
  flex-direction: row;
  align-items: center;
  padding-right: ${({ theme }) => theme.space.xs}px;
`;

export function ListRow({
  title,
  subtitle,
  titleLines,
  leading,
  trailing,
  actions,
  children,
  onPress,
  onLongPress,
  checked,
  isCurrent = false,
  variant = 'card',
  'aria-label': accessibleName,
}: ListRowProps): ReactElement {
  const isInGrid = useContext(GridCellContext);
  const isCard = variant === 'card';
  const isCheckbox = checked !== undefined;
  const contentProps = { $isCard: isCard, $hasActions: Boolean(actions) };
  const content = (
    <>
      {leading}
      <Texts>
        <Body strong numberOfLines={titleLines}>
          {title}
        </Body>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
        {children ? <Details>{children}</Details> : null}
      </Texts>
      {trailing ? <Trailing>{trailing}</Trailing> : null}
    </>
  );
  return (
    <Container
      $isCard={isCard}
      $isCurrent={isCurrent}
      $grow={isCard && isInGrid}>
      {onPress ? (
        <PressableContent
          {...contentProps}
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={checked}
          isCurrent={isCurrent}
          aria-label={accessibleName}
          onPress={onPress}
          onLongPress={onLongPress}>
          {content}
          {isCheckbox && (
            <SelectionIndicator kind="checkbox" checked={checked} />
          )}
          {!isCheckbox && !trailing && !actions && (
            <Icon name="chevron-right" tone="secondary" />
          )}
        </PressableContent>
      ) : (
        <StaticContent {...contentProps}>{content}</StaticContent>
      )}
      {actions ? <Actions>{actions}</Actions> : null}
    </Container>
  );
}
