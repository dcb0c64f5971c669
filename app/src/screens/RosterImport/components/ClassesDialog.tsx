import type { ListedClass } from '@noticebook/domain';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layouts';
import { Button, CheckboxRow, Dialog } from '@/components/ui';

interface ClassesDialogProps {
  listedClasses: ListedClass[];
  selectedKeys: string[];
  onChange(keys: string[]): void;
  onClose(): void;
}

export function ClassesDialog({
  listedClasses,
  selectedKeys,
  onChange,
  onClose,
}: ClassesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      scroll={false}
      title={t('rosters.classes')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <List
        data={listedClasses}
        keyExtractor={({ key }) => `class/${key}`}
        header={
          <CheckboxRow
            label={t('rosters.selectAll')}
            checked={selectedKeys.length === listedClasses.length}
            onChange={isChecked =>
              onChange(isChecked ? listedClasses.map(({ key }) => key) : [])
            }
          />
        }
        renderItem={({ item: { key, name, studentCount } }) => (
          <CheckboxRow
            variant="card"
            label={name || t('students.noClass')}
            description={t('students.count', { count: studentCount })}
            checked={selectedKeys.includes(key)}
            onChange={() => onChange(xor(selectedKeys, [key]))}
          />
        )}
      />
    </Dialog>
  );
}
