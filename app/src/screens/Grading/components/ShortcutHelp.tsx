import { useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Body, Caption } from '@/components/texts';
import {
  Badge,
  Button,
  Dialog,
  hasCommandKey,
  SwitchRow,
  useKeyboardShortcuts,
} from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useSingleKeyShortcuts } from '../useSingleKeyShortcuts';

/** The main keys in one line, and a dialog with all of them. `levelCount` is undefined without a matrix. */
export function ShortcutHelp({
  levelCount,
}: {
  levelCount: number | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [hasSingleKeys, setHasSingleKeys] = useSingleKeyShortcuts();
  useKeyboardShortcuts(
    [{ key: '?', run: () => setIsOpen(true) }],
    hasSingleKeys,
  );

  const [primaryKey, altKey] = hasCommandKey() ? ['⌘', '⌥'] : ['Ctrl', 'Alt'];
  const levelKeys =
    hasSingleKeys && levelCount !== undefined && `1–${levelCount}`;
  const saveKeys = `${primaryKey}+Enter`;
  const shortcuts = [
    ['rate', levelKeys],
    ['previousCriterion', levelKeys && t('grading.shortcuts.backspaceKey')],
    ['score', hasSingleKeys && 'S'],
    ['feedback', hasSingleKeys && 'F'],
    ['leaveField', 'Esc'],
    ['save', saveKeys],
    ['excuse', `${primaryKey}+E`],
    ['undo', `${primaryKey}+Z`],
    ['changeStudent', `${altKey}+↑ ↓`],
    ['help', hasSingleKeys && '?'],
  ] as const;

  return (
    <Row justify="space-between">
      <Caption>
        {levelKeys
          ? t('grading.shortcuts.matrixHint', { levelKeys, saveKeys })
          : t('grading.shortcuts.hint', { saveKeys })}
      </Caption>
      <Button
        variant="tertiary"
        size="small"
        icon="keyboard"
        label={t('grading.shortcuts.open')}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={t('grading.shortcuts.title')}
        onClose={() => setIsOpen(false)}>
        <Column>
          {shortcuts.map(([action, keys]) =>
            keys ? (
              <Row key={action} justify="space-between">
                <Body>{t(`grading.shortcuts.actions.${action}`)}</Body>
                <Badge label={keys} />
              </Row>
            ) : null,
          )}
        </Column>
        <SwitchRow
          variant="card"
          label={t('grading.shortcuts.singleKeys')}
          description={t('grading.shortcuts.singleKeysHint')}
          checked={hasSingleKeys}
          onChange={setHasSingleKeys}
        />
      </Dialog>
    </Row>
  );
}
