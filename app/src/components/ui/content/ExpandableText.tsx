import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { Column } from '../../layouts/Flex';
import { Caption } from '../../texts';
import { Button } from '../controls/Button';

const EXCERPT_LENGTH = 160;

/** Shows the start of a long text, with a button for the rest. */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = truncate(text, {
    length: EXCERPT_LENGTH,
    separator: ' ',
    omission: '…',
  });
  return (
    <Column gap="none" align="flex-start">
      <Caption tone="body" selectable style={{ alignSelf: 'stretch' }}>
        {isExpanded ? text : excerpt}
      </Caption>
      {excerpt !== text && (
        <Button
          variant="tertiary"
          size="small"
          label={isExpanded ? t('common.showLess') : t('common.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
