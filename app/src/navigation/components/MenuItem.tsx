import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Column } from '@/components/layouts';
import { Body, Caption } from '@/components/texts';
import { Icon, Touchable, type IconName } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

const MAX_DISPLAYED_COUNT = 99;
const MAX_RAIL_FONT_SCALE = 1.2;

interface MenuItemProps {
  icon: IconName;
  label: string;
  /** Shown when positive. */
  count: number;
  isActive: boolean;
  isRail: boolean;
  disabled: boolean;
  onPress(): void;
  ref?: Ref<View>;
}

const Item = styled(Touchable)<{ $isActive: boolean; $isRail: boolean }>`
  flex-direction: ${({ $isRail }) => ($isRail ? 'column' : 'row')};
  align-items: center;
  gap: ${({ theme, $isRail }) => ($isRail ? 2 : theme.space.md)}px;
  min-height: 52px;
  padding: ${({ $isRail }) => ($isRail ? '10px 0px' : '8px 12px')};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $isActive }) => ($isActive ? theme.tones.primary.tint : 'transparent')};
`;

const CountPill = styled.View<{ $isRail: boolean }>`
  align-items: center;
  min-width: 22px;
  padding: 1px 6px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.tones.primary.fill};
  ${({ $isRail }) => $isRail && 'position: absolute; top: 2px; left: 46px;'}
`;

const RailLabel = styled(Caption)`
  font-size: 12px;
`;

export function MenuItem({
  icon,
  label,
  count,
  isActive,
  isRail,
  ...touchableProps
}: MenuItemProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const tone = isActive ? 'primary' : 'body';
  return (
    <Item
      {...touchableProps}
      $isActive={isActive}
      $isRail={isRail}
      aria-label={
        count > 0 ? t('shell.destinationWithCount', { label, count }) : label
      }
      isCurrent={isActive}>
      <Icon name={icon} tone={tone} />
      {isRail ? (
        <RailLabel
          strong
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_RAIL_FONT_SCALE}>
          {label}
        </RailLabel>
      ) : (
        <Column grow>
          <Body strong tone={tone}>
            {label}
          </Body>
        </Column>
      )}
      {count > 0 && (
        <CountPill $isRail={isRail}>
          <Caption
            strong
            color={tones.primary.onFill}
            maxFontSizeMultiplier={isRail ? MAX_RAIL_FONT_SCALE : undefined}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Caption>
        </CountPill>
      )}
    </Item>
  );
}
