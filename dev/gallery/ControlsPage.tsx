import { useState, type ReactElement } from 'react';
import { Section } from '@/components/layouts';
import {
  Button,
  CheckboxRow,
  Chip,
  ChipGroup,
  ChipRow,
  FloatingButton,
  IconButton,
  RadioRow,
  SwitchRow,
  TabBar,
  useToast,
} from '@/components/ui';
import { Specimen, SpecimenRow } from './Specimen';

const buttons = [
  { variant: 'primary', label: 'Continue' },
  { variant: 'secondary', label: 'Retake', icon: 'refresh' },
  { variant: 'tertiary', label: 'Undo' },
  { variant: 'destructive', label: 'Delete' },
  { variant: 'destructiveTertiary', label: 'Discard' },
] as const;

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
  const [isFirstChecked, setIsFirstChecked] = useState(false);
  const swapChecked = () => setIsFirstChecked(!isFirstChecked);
  const checkedStates = [isFirstChecked, !isFirstChecked];
  const onPress = () => showToast({ message: 'Pressed' });
  return (
    <>
      <Section title="Buttons" gap="xl">
        <SpecimenRow>
          {buttons.map(button => (
            <Specimen key={button.variant} name={button.variant}>
              <Button {...button} onPress={onPress} />
            </Specimen>
          ))}
          <Specimen name="loading">
            <Button label="Saving" loading onPress={onPress} />
          </Specimen>
          <Specimen name="disabled">
            <Button label="Save" disabled onPress={onPress} />
          </Specimen>
        </SpecimenRow>
        <SpecimenRow>
          {(['large', 'medium', 'small'] as const).map(size => (
            <Specimen key={size} name={size}>
              <Button
                label="Add goal"
                icon="add"
                size={size}
                onPress={onPress}
              />
            </Specimen>
          ))}
          <Specimen name="floating">
            <FloatingButton
              label="Capture"
              icon="photo-camera"
              onPress={onPress}
            />
          </Specimen>
        </SpecimenRow>
        <SpecimenRow>
          {(['plain', 'filled', 'tinted', 'overlay'] as const).map(variant => (
            <Specimen key={variant} name={variant}>
              <IconButton
                icon="mic"
                label="Record"
                variant={variant}
                onPress={onPress}
              />
            </Specimen>
          ))}
          <Specimen name="disabled">
            <IconButton
              icon="mic"
              label="Record"
              variant="filled"
              disabled
              onPress={onPress}
            />
          </Specimen>
        </SpecimenRow>
      </Section>
      <Section title="Selection">
        <SpecimenRow>
          {[CheckboxRow, SwitchRow].map(Toggle =>
            checkedStates.map((checked, index) => (
              <Specimen key={index} name={checked ? 'on' : 'off'}>
                <Toggle
                  hideLabel
                  label="Published"
                  checked={checked}
                  onChange={swapChecked}
                />
              </Specimen>
            )),
          )}
          {checkedStates.map((checked, index) => (
            <Specimen key={index} name={checked ? 'on' : 'off'}>
              <RadioRow
                hideLabel
                label="Artifact"
                checked={checked}
                onSelect={swapChecked}
              />
            </Specimen>
          ))}
        </SpecimenRow>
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
