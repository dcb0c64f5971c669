import type { SchoolClass } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Button, Icon } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useSetClassArchived } from '@/screens/shared/classes/useSetClassArchived';

const Strip = styled(Row)`
  padding: 4px 4px 4px 14px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.tones.neutral.tint};
`;

/** One line high, because it stays above the tabs while they scroll. */
export function ArchivedNotice({
  schoolClass,
}: {
  schoolClass: SchoolClass;
}): ReactElement {
  const { t } = useTranslation();
  const setClassArchived = useSetClassArchived();
  return (
    <Strip>
      <Icon name="inventory-2" size={18} tone="neutral" />
      <Column grow>
        <Caption strong tone="neutral">
          {t('classes.archivedNotice')}
        </Caption>
      </Column>
      <Button
        variant="tertiary"
        size="small"
        label={t('classes.restoreShort')}
        onPress={() => setClassArchived(schoolClass, false)}
      />
    </Strip>
  );
}
