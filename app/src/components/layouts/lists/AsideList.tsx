import { useContext, type ComponentProps, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useWindowLayout } from '@/themes';
import { BottomClearanceContext } from '../BottomClearanceContext';
import { Column, Row } from '../Flex';
import { List } from './List';

type AsideListProps<Item> = ComponentProps<typeof List<Item>> & {
  aside: ReactElement;
};

/** A List with `aside` beside it where two panes fit, and above its header otherwise. */
export function AsideList<Item>({
  aside,
  header,
  ...listProps
}: AsideListProps<Item>): ReactElement {
  const { space, sizes } = useTheme();
  const { hasTwoPanes } = useWindowLayout();
  const bottomClearance = useContext(BottomClearanceContext);
  if (!hasTwoPanes)
    return (
      <List
        {...listProps}
        header={
          <Column gap="xl">
            {aside}
            {header}
          </Column>
        }
      />
    );
  return (
    <Row grow gap="xs" align="stretch">
      <Column grow>
        <ScrollView
          // `aside` may have no control from which the keyboard could scroll it.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            gap: space.xl,
            paddingTop: space.md,
            paddingLeft: sizes.pageMargin,
            paddingRight: space.xs,
            paddingBottom: bottomClearance + space.lg,
          }}>
          {aside}
        </ScrollView>
      </Column>
      <Column grow>
        <List {...listProps} header={header} />
      </Column>
    </Row>
  );
}
