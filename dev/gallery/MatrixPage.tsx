import type { Level, QualityMatrix, Ratings } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { MatrixGrid } from '@/components/matrix';

function buildLevels(labels: string[]): Level[] {
  return labels.map((label, index) => ({
    id: `level${index + 1}`,
    label,
    points: index + 1,
  }));
}

const describedMatrix = {
  levels: buildLevels(['Beginning', 'Developing', 'Secure']),
  criteria: [
    {
      id: 'listening',
      label: 'Listening',
      descriptors: {
        level1: 'Listens when reminded',
        level2: 'Waits for a turn',
        level3: 'Builds on what others have said',
      },
    },
    { id: 'sharing', label: 'Sharing' },
  ],
};

const sixLevelMatrix = {
  levels: buildLevels([
    'Not yet evident',
    'Working towards',
    'Approaching expectations',
    'Meeting expectations',
    'Exceeding expectations',
    'Exceptional',
  ]),
  criteria: [
    { id: 'vocabulary', label: 'Uses scientific vocabulary in explanations' },
  ],
};

function EditableGrid({
  matrix,
  initialRatings = {},
}: {
  matrix: Pick<QualityMatrix, 'criteria' | 'levels'>;
  initialRatings?: Ratings;
}): ReactElement {
  const [ratings, setRatings] = useState(initialRatings);
  return <MatrixGrid matrix={matrix} ratings={ratings} onChange={setRatings} />;
}

export function MatrixPage(): ReactElement {
  return (
    <>
      <Section title="With descriptors">
        <EditableGrid
          matrix={describedMatrix}
          initialRatings={{ listening: 'level2' }}
        />
      </Section>
      <Section title="Six levels">
        <EditableGrid matrix={sixLevelMatrix} />
      </Section>
      <Section title="Read-only">
        <MatrixGrid
          matrix={describedMatrix}
          ratings={{ listening: 'level3', sharing: 'level2' }}
        />
      </Section>
    </>
  );
}
