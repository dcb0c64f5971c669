import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Button, IconButton } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import type { GradingActions } from '../useGradingActions';

export function SaveButtons({
  actions: { hasNextStudent, saveAndClose, saveAndAdvance },
}: {
  actions: GradingActions;
}): ReactElement {
  const { t } = useTranslation();
  const { isSpaceLimited } = useWindowLayout();
  const label = t('common.save');
  if (!hasNextStudent) return <Button label={label} onPress={saveAndAdvance} />;
  return (
    <Row>
      {isSpaceLimited ? (
        <IconButton
          variant="tinted"
          icon="check"
          label={label}
          onPress={saveAndClose}
        />
      ) : (
        <Button grow variant="secondary" label={label} onPress={saveAndClose} />
      )}
      <Button
        grow
        size={isSpaceLimited ? 'medium' : 'large'}
        label={t('grading.saveAndNext')}
        onPress={saveAndAdvance}
      />
    </Row>
  );
}
