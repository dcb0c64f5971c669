import type { ReactElement } from 'react';
import { CheckboxRow } from '@/components/ui';
import { IS_BROWSER } from '@/hooks/account/signIn';
import { useTranslation } from '@/locales/useTranslation';

export interface Persistence {
  isPersistent: boolean;
  onChange(isPersistent: boolean): void;
}

/** A browser may be on a shared computer, so there the teacher chooses whether to stay signed in. */
export function PersistenceCheckbox({
  isPersistent,
  onChange,
}: Persistence): ReactElement | null {
  const { t } = useTranslation();
  if (!IS_BROWSER) return null;
  return (
    <CheckboxRow
      label={t('signIn.keepSignedIn')}
      checked={isPersistent}
      onChange={onChange}
    />
  );
}
