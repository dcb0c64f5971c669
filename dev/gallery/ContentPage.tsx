import type { ReactElement } from 'react';
import { CardGrid, Row, Section, Separator } from '@/components/layouts';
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
import { studentNames } from './sampleData';

const classNames = [
  'Year 3 Science',
  'Reading group',
  'Outdoor learning and forest school, Tuesday afternoons',
];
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
      <Section title="Rows">
        <ListRow
          title="Audio"
          subtitle={`${formatRelativeDateTime(loadedAt)} · ${formatDuration(65)}`}
          leading={<StatusDisc icon="mic" tone="info" />}
          onPress={onPress}>
          <Badge label="uploading" tone="primary" icon="cloud-upload" />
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
      <Section title="Badges and avatars" gap="md">
        <Row wrap>
          <Badge label="archived" icon="inventory-2" />
          <Badge label="Scheduled" tone="info" icon="event" />
          <Badge label="Met" tone="success" icon="check" />
          <Badge label="Pending" tone="warning" icon="schedule" />
          <Badge label="Failed" tone="error" icon="error-outline" />
        </Row>
        <Row wrap>
          <Avatar name="Noor Haddad" size="large" />
          {studentNames.map(name => (
            <Avatar key={name} name={name} />
          ))}
        </Row>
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
    </>
  );
}
