import type { SchoolClass } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { useClassLabel } from './useClassLabel';

/** A badge for each of a student's classes. Belongs in a wrapping Row. */
export function ClassBadges({
  classes,
}: {
  classes: SchoolClass[];
}): ReactElement {
  const formatClassLabel = useClassLabel();
  if (classes.length === 0) return <Badge label={formatClassLabel([])} />;
  return (
    <>
      {classes.map((schoolClass, index) => (
        // Keyed by index, so that a recycled list row reuses its badges.
        <Badge
          key={index}
          tone={schoolClass.archived ? 'neutral' : 'primary'}
          label={formatClassLabel([schoolClass])}
        />
      ))}
    </>
  );
}
