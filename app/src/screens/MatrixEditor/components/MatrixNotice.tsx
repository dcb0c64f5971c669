import type { QualityMatrix } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Notice, useToast } from '@/components/ui';
import { useMatrixUsage } from '@/hooks/assessment/matrices';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { useRefusedRestructure } from '../useRefusedRestructure';

/** What to know before editing an archived or rated matrix. */
export function MatrixNotice({
  matrix,
}: {
  matrix: QualityMatrix;
}): ReactElement | null {
  const { t } = useTranslation();
  const { ratingCount } = useMatrixUsage(matrix.id);
  const navigation = useStackNavigation();
  const showToast = useToast();
  const runAction = useRunAction();
  const resendAsReplacement = useRefusedRestructure(matrix);

  async function replaceMatrix(): Promise<void> {
    await resendAsReplacement?.();
    showToast({ message: t('matrices.replaced') });
    navigation.goBack();
  }

  if (resendAsReplacement) {
    return (
      <Notice
        message={t('matrices.replaceMessage')}
        actions={[
          {
            label: t('matrices.replaceConfirm'),
            onPress: () => runAction(replaceMatrix),
          },
        ]}
      />
    );
  }
  const message = [
    matrix.archived && t('matrices.archivedNotice'),
    ratingCount > 0 && t('matrices.ratedNotice'),
  ]
    .filter(Boolean)
    .join(' ');
  return message ? <Notice message={message} /> : null;
}
