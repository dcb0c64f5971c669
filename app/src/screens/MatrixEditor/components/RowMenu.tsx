import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Column } from '@/components/layouts';
import { ActionMenu } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

interface RowMenuProps {
  /** Such as "Level 2". */
  name: string;
  index: number;
  rowCount: number;
  minRowCount: number;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
}

/** Reorders or removes a criterion or a level. */
export function RowMenu({
  name,
  index,
  rowCount,
  minRowCount,
  onMove,
  onRemove,
}: RowMenuProps): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  return (
    <Column justify="center" gap="none" style={{ height: sizes.field }}>
      <ActionMenu
        label={t('matrices.actionsFor', { name })}
        title={name}
        actions={[
          {
            label: t('matrices.moveUp'),
            icon: 'arrow-upward',
            disabled: index === 0,
            onPress: () => onMove(index, index - 1),
          },
          {
            label: t('matrices.moveDown'),
            icon: 'arrow-downward',
            disabled: index === rowCount - 1,
            onPress: () => onMove(index, index + 1),
          },
          {
            label: t('common.remove'),
            icon: 'delete-outline',
            destructive: true,
            disabled: rowCount <= minRowCount,
            onPress: () => onRemove(index),
          },
        ]}
      />
    </Column>
  );
}
