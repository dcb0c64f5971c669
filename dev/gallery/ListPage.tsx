import { useState, type ReactElement } from 'react';
import {
  ListDetail,
  PaneList,
  Screen,
  type ScreenProps,
} from '@/components/layouts';
import { MonoLabel } from '@/components/texts';
import {
  Avatar,
  EmptyState,
  FloatingButton,
  ListRow,
  SearchField,
  useToast,
} from '@/components/ui';
import { studentNames } from './sampleData';

const students = Array.from({ length: 100 }).flatMap((_, groupIndex) =>
  studentNames.map((name, index) => ({ name, id: `S${groupIndex}-${index}` })),
);

export function ListPage({
  toolbar,
  ...screenProps
}: ScreenProps): ReactElement {
  const showToast = useToast();
  const [query, setQuery] = useState('');
  const [openStudent, setOpenStudent] = useState<(typeof students)[number]>();
  const matches = students.filter(({ name }) => name.includes(query));
  const onPress = () => showToast({ message: 'Pressed' });
  const list = (
    <Screen
      {...screenProps}
      scroll={false}
      toolbar={
        <>
          {toolbar}
          <SearchField
            label="Search students"
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
      floatingAction={
        <FloatingButton label="Capture" icon="photo-camera" onPress={onPress} />
      }>
      <PaneList
        data={matches}
        currentIndex={matches.findIndex(student => student === openStudent)}
        layout="grid"
        gap="sm"
        keyExtractor={({ id }) => id}
        header={<MonoLabel>{matches.length} students</MonoLabel>}
        empty={<EmptyState icon="search" title="No matches" />}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.id}
            leading={<Avatar name={item.name} seed={item.id} />}
            isCurrent={item === openStudent}
            onPress={() => setOpenStudent(item)}
          />
        )}
      />
    </Screen>
  );
  const detail = openStudent && (
    <Screen title={openStudent.name} onBack={() => setOpenStudent(undefined)}>
      <EmptyState icon="photo-library" title="No evidence yet" />
    </Screen>
  );
  return <ListDetail list={list} detail={detail} />;
}
