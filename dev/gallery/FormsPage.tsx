import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  FormChipGroup,
  FormColorPicker,
  FormDateTimeField,
  FormPasswordField,
  FormSwitch,
  FormTextField,
} from '@/components/forms';
import {
  Column,
  Screen,
  SideBySide,
  type ScreenProps,
} from '@/components/layouts';
import {
  Avatar,
  Button,
  CheckboxRow,
  RadioRow,
  SearchField,
  TextField,
  useToast,
} from '@/components/ui';

const defaultValues = {
  name: '',
  password: 'correct horse',
  notes: '',
  type: 'assignment',
  color: '#06AFBC',
  dueAt: '2027-03-15T12:00:00.000Z',
  startsOn: null,
  published: true,
};

export function FormsPage(screenProps: ScreenProps): ReactElement {
  const showToast = useToast();
  const { control, handleSubmit } = useForm({ defaultValues });
  const [query, setQuery] = useState('');
  const [isSelected, setIsSelected] = useState(true);
  const [purpose, setPurpose] = useState('Artifact');
  const submitForm = handleSubmit(() => showToast({ message: 'Saved' }));
  return (
    <Screen
      {...screenProps}
      footer={<Button label="Save" onPress={submitForm} />}>
      <SideBySide
        aside={
          <>
            <SearchField
              label="Search students"
              value={query}
              onChangeText={setQuery}
            />
            <FormTextField
              control={control}
              name="name"
              label="Class name"
              placeholder="Year 3 Science"
              hint="Shown on the Dashboard"
            />
            <TextField
              label="Score"
              defaultValue="12"
              error="Enter a score from 0 to 10"
            />
            <TextField label="E-mail" value="teacher@school.example" disabled />
            <FormPasswordField
              control={control}
              name="password"
              label="Password"
            />
            <FormTextField
              control={control}
              name="notes"
              label="Notes"
              optional
              multiline
            />
          </>
        }>
        <FormDateTimeField
          control={control}
          name="dueAt"
          label="Due"
          clearable
        />
        <FormDateTimeField
          control={control}
          name="startsOn"
          label="Starts"
          mode="date"
          optional
          clearable
        />
        <FormChipGroup
          control={control}
          name="type"
          label="Type"
          options={[
            { value: 'assignment', label: 'Assignment' },
            { value: 'activity', label: 'Activity' },
          ]}
        />
        <FormColorPicker control={control} name="color" label="Colour" />
        <FormSwitch
          control={control}
          name="published"
          label="Published"
          description="Ready to teach"
        />
        <CheckboxRow
          checked={isSelected}
          onChange={setIsSelected}
          variant="card"
          label="Amara Okafor"
          description="Year 3 Science"
          leading={<Avatar name="Amara Okafor" />}
        />
        <Column role="radiogroup" aria-label="Purpose" gap="sm">
          {['Artifact', 'Goal trial'].map(label => (
            <RadioRow
              key={label}
              variant="card"
              label={label}
              checked={label === purpose}
              onSelect={() => setPurpose(label)}
            />
          ))}
        </Column>
      </SideBySide>
    </Screen>
  );
}
