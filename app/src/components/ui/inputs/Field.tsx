import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { Column, Row } from '../../layouts/Flex';
import { Caption } from '../../texts';
import { Icon } from '../content/Icon';
import { scaleWithText } from '../content/scaleWithText';
import { useAnnouncement } from '../accessibility/useAnnouncement';

export interface FieldProps {
  label: string;
  /** Uses `label` only as the accessible name. */
  hideLabel?: boolean;
  /** Shows "Optional" beside the label. */
  optional?: boolean;
  hint?: string;
  /** Replaces `hint` and is announced. */
  error?: string;
}

/** Ties an input to its error or hint. Browsers read the `aria-` props, and phones the hint. */
export interface DescriptionProps {
  'aria-invalid'?: boolean;
  'aria-describedby'?: string;
  accessibilityHint?: string;
}

/** Returns the `descriptionId` for a Field, and the props for its input. */
export function useFieldDescription({
  error,
  hint,
}: Pick<FieldProps, 'error' | 'hint'>): [string, DescriptionProps] {
  const descriptionId = useId();
  const description = error ?? hint;
  return [
    descriptionId,
    {
      'aria-invalid': Boolean(error),
      'aria-describedby': description ? descriptionId : undefined,
      accessibilityHint: description,
    },
  ];
}

export function FieldError({
  message,
  id,
}: {
  message: string | undefined;
  id?: string;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="error-outline" size={scaleWithText(20)} tone="error" />
      <Caption strong id={id} role="alert" tone="error">
        {message}
      </Caption>
    </Row>
  );
}

/** Lays out an input with its label above and its hint or error below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  descriptionId,
  children,
}: FieldProps & { descriptionId?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Row justify="space-between" wrap>
          <Caption strong tone="heading">
            {label}
          </Caption>
          {optional && <Caption>{t('common.optional')}</Caption>}
        </Row>
      )}
      {children}
      <FieldError id={descriptionId} message={error} />
      {hint && !error ? <Caption id={descriptionId}>{hint}</Caption> : null}
    </Column>
  );
}
