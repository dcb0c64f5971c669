import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import { Body, type TextTone } from '../../texts';
import type { Action } from './Button';
import { Dialog } from '../overlays/Dialog';
import { Icon } from '../content/Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface MenuAction extends Action {
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  actions: readonly MenuAction[];
  /** The button's accessible name. Defaults to "More actions". */
  label?: string;
  /** The sheet's title. Defaults to `label`. */
  title?: string;
}

const Item = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.lg}px;
  min-height: ${({ theme }) => theme.sizes.button.large}px;
  border-radius: ${({ theme }) => theme.radii.control}px;
`;

function getActionTone({ disabled, destructive }: MenuAction): TextTone {
  if (disabled) return 'secondary';
  return destructive ? 'error' : 'heading';
}

export function ActionMenu({
  actions,
  label,
  title,
}: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const buttonLabel = label ?? t('common.moreActions');

  function runAction(action: MenuAction): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton
        icon="more-vert"
        label={buttonLabel}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={title ?? buttonLabel}
        onClose={() => setIsOpen(false)}>
        <View>
          {actions.map(action => (
            <Item
              key={action.label}
              aria-label={action.label}
              disabled={action.disabled}
              onPress={() => runAction(action)}>
              {action.icon && (
                <Icon name={action.icon} tone={getActionTone(action)} />
              )}
              <Body strong={!action.disabled} tone={getActionTone(action)}>
                {action.label}
              </Body>
            </Item>
          ))}
        </View>
      </Dialog>
    </>
  );
}
