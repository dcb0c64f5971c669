import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { Row, Section, SideBySide } from '@/components/layouts';
import { Caption, Typography } from '@/components/texts';
import { BrandMark, Card } from '@/components/ui';
import type { TextVariant } from '@/themes';
import { statuses } from './sampleData';
import { Specimen, SpecimenRow } from './Specimen';

const COLOR_NAMES = [
  'page',
  'card',
  'subtle',
  'hairline',
  'fieldBorder',
  'secondary',
  'body',
  'heading',
] as const;

const Swatch = styled.View<{ $color: string }>`
  align-items: center;
  justify-content: center;
  width: 56px;
  min-height: 44px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ $color }) => $color};
`;

function TypeScale(): ReactElement {
  const { typography } = useTheme();
  return (
    <Section title="Type">
      <Card>
        {(Object.keys(typography) as TextVariant[]).map(variant => (
          <Row key={variant} wrap justify="space-between">
            <Typography variant={variant} tone="heading">
              Year 3 Science
            </Typography>
            <Typography variant="mono" tone="secondary">
              {variant} {typography[variant].fontSize}
            </Typography>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function TokensPage(): ReactElement {
  const { colors, tones, radii } = useTheme();
  return (
    <SideBySide
      aside={
        <>
          <BrandMark withName />
          <TypeScale />
        </>
      }>
      <Section title="Tones">
        <SpecimenRow>
          {statuses.map(({ tone }) => (
            <Specimen key={tone} name={tone}>
              <Swatch $color={tones[tone].fill}>
                <Caption strong color={tones[tone].onFill}>
                  fill
                </Caption>
              </Swatch>
              <Swatch $color={tones[tone].tint}>
                <Caption strong tone={tone}>
                  tint
                </Caption>
              </Swatch>
            </Specimen>
          ))}
        </SpecimenRow>
      </Section>
      <Section title="Colours">
        <SpecimenRow>
          {COLOR_NAMES.map(name => (
            <Specimen key={name} name={name}>
              <Swatch $color={colors[name]} />
            </Specimen>
          ))}
        </SpecimenRow>
      </Section>
      <Section title="Corners">
        <SpecimenRow>
          {Object.entries(radii).map(([name, borderRadius]) => (
            <Specimen key={name} name={name}>
              <Swatch
                $color={colors.card}
                style={{ borderRadius, borderColor: colors.fieldBorder }}
              />
            </Specimen>
          ))}
        </SpecimenRow>
      </Section>
    </SideBySide>
  );
}
