import { useState, type ReactElement } from 'react';
import { Row, Section } from '@/components/layouts';
import {
  BigNumber,
  Body,
  Caption,
  Heading,
  MonoLabel,
  Title,
} from '@/components/texts';
import {
  BrandMark,
  Button,
  Chip,
  ChipGroup,
  ChipRow,
  IconButton,
  MultiChipGroup,
  TabBar,
  useToast,
} from '@/components/ui';
import { studentNames } from './sampleData';

const classTabs = [
  'Students',
  'Activities',
  'Modules',
  'Announcements',
  'Goals',
].map(label => ({ value: label, label }));

export function ControlsPage(): ReactElement {
  const showToast = useToast();
  const [kind, setKind] = useState('photo');
  const [tab, setTab] = useState('Students');
  const [students, setStudents] = useState(studentNames.slice(0, 2));
  const onPress = () => showToast({ message: 'Pressed' });
  return (
    <>
      <BrandMark withName />
      <Section title="Text">
        <Title>Welcome back</Title>
        <Heading>Year 3 Science</Heading>
        <Body>Amara sorted the leaves by edge, then explained her rule.</Body>
        <Caption>Filed to two students</Caption>
        <Row>
          <BigNumber>24</BigNumber>
          <MonoLabel>Students</MonoLabel>
        </Row>
      </Section>
      <Section title="Buttons" gap="md">
        <Row wrap>
          <Button label="Continue" onPress={onPress} />
          <Button label="Saving" loading onPress={onPress} />
          <Button label="Disabled" disabled onPress={onPress} />
          <Button
            label="Retake"
            icon="refresh"
            variant="secondary"
            onPress={onPress}
          />
          <Button label="Skip" variant="tertiary" onPress={onPress} />
          <Button label="Delete" variant="destructive" onPress={onPress} />
          <Button
            label="Discard"
            variant="destructiveTertiary"
            onPress={onPress}
          />
        </Row>
        <Row wrap>
          <Button label="Medium" size="medium" onPress={onPress} />
          <Button label="Small" size="small" onPress={onPress} />
          <IconButton icon="add" label="Plain" onPress={onPress} />
          <IconButton
            icon="add"
            label="Filled"
            variant="filled"
            onPress={onPress}
          />
          <IconButton
            icon="mic"
            label="Tinted"
            variant="tinted"
            onPress={onPress}
          />
          <IconButton
            icon="flash-on"
            label="Overlay"
            variant="overlay"
            onPress={onPress}
          />
        </Row>
      </Section>
      <Section title="Chips" gap="lg">
        <ChipGroup
          label="Kind"
          layout="scroll"
          value={kind}
          onChange={setKind}
          options={[
            { value: 'photo', label: 'Photo', icon: 'photo-camera' },
            { value: 'video', label: 'Video', icon: 'videocam' },
            { value: 'audio', label: 'Audio', icon: 'mic' },
            { value: 'text', label: 'Text', icon: 'notes', disabled: true },
          ]}
        />
        <MultiChipGroup
          label="Students"
          values={students}
          onChange={setStudents}
          options={studentNames.map(label => ({ value: label, label }))}
        />
        <ChipRow label="Filters">
          <Chip label="Class" trailingIcon="expand-more" onPress={onPress} />
          <Chip
            label="This week"
            selected
            trailingIcon="close"
            onPress={onPress}
          />
        </ChipRow>
      </Section>
      <Section title="Tabs">
        <TabBar label="Class" tabs={classTabs} value={tab} onChange={setTab} />
      </Section>
    </>
  );
}
