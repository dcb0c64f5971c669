import { Fragment, useState, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Section, Separator } from '@/components/layouts';
import { Badge, Button, Card, ListRow } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import type { Tone } from '@/themes';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 10;

export interface AgendaItem {
  id: string;
  title: string;
  className: string;
  badgeLabel: string;
  onPress(): void;
}

interface AgendaSectionProps {
  title: string;
  tone: Tone;
  items: AgendaItem[];
}

const Rows = styled.View`
  padding: 0px ${({ theme }) => theme.space.md}px;
`;

export function AgendaSection({
  title,
  tone,
  items,
}: AgendaSectionProps): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(items.length - rowCount, ROW_COUNT_INCREMENT);
  return (
    <Section title={title}>
      <Card padding="xs" gap="none">
        <Rows>
          {items.slice(0, rowCount).map((item, index) => (
            <Fragment key={item.id}>
              {index > 0 && <Separator />}
              <ListRow
                variant="plain"
                title={item.title}
                titleLines={2}
                subtitle={t('dashboard.inClass', { name: item.className })}
                trailing={<Badge tone={tone} label={item.badgeLabel} />}
                onPress={item.onPress}
              />
            </Fragment>
          ))}
        </Rows>
        {nextRowCount > 0 && (
          <Button
            variant="tertiary"
            size="medium"
            label={t('dashboard.showMore', { count: nextRowCount })}
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </Card>
    </Section>
  );
}
