import { useState, type ReactElement } from 'react';
import { TrialChart } from '@/components/charts';
import {
  CardGrid,
  Row,
  Section,
  Separator,
  SideBySide,
} from '@/components/layouts';
import { Heading, MonoLabel, useFormatters } from '@/components/texts';
import {
  ActionMenu,
  Avatar,
  Badge,
  Card,
  ListRow,
  ProgressBar,
  ProgressRing,
  StatusDisc,
  useToast,
} from '@/components/ui';
import { ExpandableText } from '@/components/ui/content/ExpandableText';
import { classNames, dailyTallies, statuses, studentNames } from './sampleData';
import { Specimen, SpecimenRow } from './Specimen';

const loadedAt = Date.now();

export function ContentPage(): ReactElement {
  const showToast = useToast();
  const {
    formatRelativeDateTime,
    formatDateTime,
    formatDuration,
    formatNumber,
    formatPercent,
  } = useFormatters();
  const [isChecked, setIsChecked] = useState(true);
  const onPress = () => showToast({ message: 'Pressed' });
  return (
    <>
      <Section title="Cards" action={{ label: 'Add', icon: 'add', onPress }}>
        <CardGrid>
          {classNames.map(name => (
            <Card key={name} onPress={onPress}>
              <Heading>{name}</Heading>
              <MonoLabel>Spring · 24 students</MonoLabel>
              <ProgressBar label="Graded" value={15} max={24} tone="success" />
              <Badge
                label="9 awaiting grading"
                tone="warning"
                icon="schedule"
              />
            </Card>
          ))}
        </CardGrid>
      </Section>
      <SideBySide
        aside={
          <>
            <Section title="Rows">
              <ListRow
                title="Audio"
                subtitle={`${formatRelativeDateTime(loadedAt)} · ${formatDuration(65)}`}
                leading={<StatusDisc icon="mic" tone="info" />}
                onPress={onPress}>
                <Badge label="Uploading" tone="warning" icon="cloud-upload" />
              </ListRow>
              {studentNames.slice(-2).map(name => (
                <ListRow
                  key={name}
                  title={name}
                  subtitle="Year 3 Science"
                  leading={<Avatar name={name} />}
                  onPress={onPress}
                  actions={
                    <ActionMenu
                      title={name}
                      actions={[{ label: 'Edit', icon: 'edit', onPress }]}
                    />
                  }
                />
              ))}
              <ListRow
                title="Mei"
                subtitle="Open in the other pane"
                isCurrent
                leading={<Avatar name="Mei" />}
                onPress={onPress}
              />
              <ListRow
                title="Photo"
                subtitle="Selectable"
                leading={<StatusDisc icon="photo-camera" tone="primary" />}
                checked={isChecked}
                onPress={() => setIsChecked(!isChecked)}
              />
              <Card gap="xs">
                <ListRow
                  variant="plain"
                  title="Leaf sorting"
                  subtitle={formatDateTime(loadedAt)}
                  leading={
                    <StatusDisc icon="check" tone="success" variant="filled" />
                  }
                  trailing={
                    <Badge label={`${formatNumber(7.5)} / 10`} tone="success" />
                  }
                />
                <Separator />
                <ListRow
                  variant="plain"
                  title="Seed diary"
                  leading={<StatusDisc icon="remove" />}
                  trailing={<Badge label="Not submitted" />}
                />
              </Card>
            </Section>
            <Section title="Long text">
              <ExpandableText
                text={'Amara sorted the leaves by edge, then explained her rule. '.repeat(
                  8,
                )}
              />
            </Section>
          </>
        }>
        <Section title="Status">
          <SpecimenRow>
            {statuses.map(({ tone, icon, label }) => (
              <Specimen key={tone} name={tone}>
                <Row>
                  <StatusDisc icon={icon} tone={tone} />
                  <StatusDisc
                    icon={icon}
                    tone={tone}
                    variant="filled"
                    size="small"
                  />
                </Row>
                <Badge icon={icon} tone={tone} label={label} />
              </Specimen>
            ))}
          </SpecimenRow>
        </Section>
        <Section title="Avatars">
          <SpecimenRow>
            {(['large', 'medium', 'small'] as const).map(size => (
              <Specimen key={size} name={size}>
                <Avatar name="Noor Haddad" seed={size} size={size} />
              </Specimen>
            ))}
          </SpecimenRow>
        </Section>
        <Section title="Progress">
          <Row gap="lg" wrap>
            <ProgressRing
              label="Average"
              size="large"
              value={0.62}
              text={formatPercent(0.62)}
            />
            <ProgressRing
              label="Trials met"
              tone="success"
              value={5}
              max={5}
              text="5/5"
            />
            <ProgressRing
              label="Trials met"
              size="small"
              value={0}
              max={3}
              text="0/3"
            />
          </Row>
        </Section>
        <Section title="Chart">
          <Card>
            <TrialChart tallies={dailyTallies} />
          </Card>
        </Section>
      </SideBySide>
    </>
  );
}
