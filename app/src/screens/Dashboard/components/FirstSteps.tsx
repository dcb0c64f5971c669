import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row } from '@/components/layouts';
import { Body, Heading, MonoLabel } from '@/components/texts';
import { Button, Card } from '@/components/ui';
import {
  FIRST_STEPS,
  useNextStep,
  type NextStep,
} from '@/hooks/classes/firstSteps';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';

const STEP_ICONS = {
  students: 'person-add-alt',
  capture: 'photo-camera',
  file: 'drive-file-move',
} as const;

const Segment = styled.View<{ $isDone: boolean }>`
  flex: 1;
  height: 6px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme, $isDone }) => ($isDone ? theme.tones.success.fill : theme.colors.hairline)};
`;

/** Leads a new teacher from the first class to the first filing, one step at a time. */
export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const nextStep = useNextStep();
  if (!nextStep) return null;

  function openStep(step: NextStep): void {
    if (step.name === 'students')
      navigation.navigate('ClassEditor', { classId: step.classId });
    else if (step.name === 'capture')
      navigation.navigate('Capture', { mode: 'photo' });
    else navigation.navigate('FileEvidence', { evidenceId: step.evidenceId });
  }

  const { name } = nextStep;
  const stepIndex = FIRST_STEPS.indexOf(name);
  const Content = isWide ? Row : Column;
  return (
    <Card>
      <MonoLabel>
        {t('dashboard.firstSteps.progress', {
          number: stepIndex + 1,
          total: FIRST_STEPS.length,
        })}
      </MonoLabel>
      <Row aria-hidden gap="xs">
        {FIRST_STEPS.map((step, index) => (
          <Segment key={step} $isDone={index < stepIndex} />
        ))}
      </Row>
      <Content gap="lg">
        <Column grow={isWide} gap="xs">
          <Heading>{t(`dashboard.firstSteps.${name}.title`)}</Heading>
          <Body tone="secondary">
            {t(`dashboard.firstSteps.${name}.message`)}
          </Body>
        </Column>
        <Button
          icon={STEP_ICONS[name]}
          label={t(`dashboard.firstSteps.${name}.action`)}
          onPress={() => openStep(nextStep)}
        />
      </Content>
    </Card>
  );
}
