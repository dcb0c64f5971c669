import type { ReactElement } from 'react';
import { TrialChart } from '@/components/charts';
import {
  AsideList,
  Screen,
  Section,
  type ScreenProps,
} from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import { Card, ListRow } from '@/components/ui';
import { dailyTallies } from './sampleData';

export function AsidePage(screenProps: ScreenProps): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <Screen {...screenProps} scroll={false}>
      <AsideList
        aside={
          <Card>
            <TrialChart tallies={dailyTallies} />
          </Card>
        }
        header={<Section title="Trials" />}
        data={dailyTallies}
        keyExtractor={({ day }) => day}
        renderItem={({ item }) => (
          <ListRow
            title={`${item.metCount} of ${item.trialCount} met`}
            subtitle={formatDate(item.day)}
          />
        )}
      />
    </Screen>
  );
}
