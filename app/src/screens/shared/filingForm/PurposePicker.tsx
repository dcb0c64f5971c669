import { FILING_PURPOSES, type FilingPurpose } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { Row } from '@/components/layouts';
import { Typography } from '@/components/texts';
import { Icon, Touchable } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { filingPurposeIcons } from '../filings/filingPurposeIcons';

/** At the default text size. With larger text, the tiles wrap onto more lines. */
const MIN_TILE_WIDTH = 88;

const Tile = styled(Touchable)<{ $selected: boolean }>`
  flex-grow: 1;
  align-items: center;
  gap: 2px;
  padding: ${({ $selected }) => ($selected ? '7px 3px' : '8px 4px')};
  border-width: ${({ $selected }) => ($selected ? 2 : 1)}px;
  border-color: ${({ theme, $selected }) => ($selected ? theme.tones.primary.fill : theme.colors.hairline)};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $selected }) => ($selected ? theme.tones.primary.tint : theme.colors.card)};
`;

const LabelSlot = styled.View`
  flex-grow: 1;
  justify-content: center;
  max-width: 100%;
`;

interface PurposePickerProps {
  value: FilingPurpose;
  onChange(purpose: FilingPurpose): void;
}

export function PurposePicker({
  value,
  onChange,
}: PurposePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isSpaceLimited } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  return (
    <Row
      wrap
      align="stretch"
      role="radiogroup"
      aria-label={t('filing.purpose')}>
      {FILING_PURPOSES.map(purpose => {
        const isSelected = purpose === value;
        const label = t(`filing.purposes.${purpose}`);
        return (
          <Tile
            key={purpose}
            $selected={isSelected}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            isTabStop={isSelected}
            onPress={() => onChange(purpose)}
            style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}>
            {!isSpaceLimited && (
              <Icon
                name={filingPurposeIcons[purpose]}
                size={20}
                tone={isSelected ? 'primary' : 'secondary'}
              />
            )}
            <LabelSlot>
              <Typography
                variant="small"
                align="center"
                tone={isSelected ? 'primary' : 'body'}>
                {label}
              </Typography>
            </LabelSlot>
          </Tile>
        );
      })}
    </Row>
  );
}
