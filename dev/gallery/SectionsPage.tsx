import type { ReactElement } from 'react';
import {
  Screen,
  Section,
  SectionedList,
  type ScreenProps,
} from '@/components/layouts';
import { Avatar, ListRow } from '@/components/ui';
import { useWindowLayout } from '@/themes';
import { classNames, studentNames } from './sampleData';

const sections = classNames.map(className => ({
  key: className,
  heading: <Section title={className} />,
  items: studentNames.map(name => ({ name, id: `${className}/${name}` })),
}));

export function SectionsPage(screenProps: ScreenProps): ReactElement {
  const { columnCount } = useWindowLayout();
  return (
    <Screen {...screenProps} scroll={false}>
      <SectionedList
        sections={sections}
        columnCount={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ name }) => (
          <ListRow title={name} leading={<Avatar name={name} />} />
        )}
      />
    </Screen>
  );
}
