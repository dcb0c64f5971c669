import type {
  RosterMatch,
  RowProblemCode,
  RowReport,
  SkipCode,
} from '@noticebook/domain';
import xor from 'lodash/xor';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Column, Section, SectionedList } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { ChipGroup, EmptyState, type Action } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import {
  getQuestionKey,
  type Question,
  type RosterPlan,
} from '../useRosterPlan';
import { ExistingRow, NewRow, QuestionRow, ReportRow } from './PreviewRows';

type PreviewItem =
  | RosterMatch
  | {
      type: 'problem' | 'skipped';
      report: RowReport<RowProblemCode | SkipCode>;
    };
type Group = PreviewItem['type'];

/** What needs attention comes first. */
const GROUPS: Group[] = ['problem', 'question', 'new', 'existing', 'skipped'];

/** Every row of the roster, grouped by what importing does with it. `children` precede the unfiltered list. */
export function PreviewList({
  plan,
  children,
}: {
  plan: RosterPlan;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { columnCount } = useWindowLayout();
  const [filter, setFilter] = useState<Group | 'all'>('all');
  const { answers, excludedRows } = plan.choices;
  const questions = plan.matches.filter(match => match.type === 'question');

  function answerQuestions(
    answeredQuestions: Question[],
    isSameChild: boolean,
  ): void {
    const newAnswers = answeredQuestions.map(
      question => [getQuestionKey(question), isSameChild] as const,
    );
    plan.updateChoices({
      answers: { ...answers, ...Object.fromEntries(newAnswers) },
    });
  }

  function getAnswerAllAction(): Action | undefined {
    if (questions.length < 2) return undefined;
    const areAllSame = questions.every(({ isSameChild }) => isSameChild);
    return {
      label: areAllSame ? t('rosters.allOther') : t('rosters.allSame'),
      onPress: () => answerQuestions(questions, !areAllSame),
    };
  }

  function renderItem(item: PreviewItem): ReactElement {
    switch (item.type) {
      case 'new':
        return (
          <NewRow
            entry={item.entry}
            isIncluded={!excludedRows.includes(item.entry.row)}
            onToggle={() =>
              plan.updateChoices({
                excludedRows: xor(excludedRows, [item.entry.row]),
              })
            }
          />
        );
      case 'question':
        return (
          <QuestionRow
            question={item}
            onAnswer={isSameChild => answerQuestions([item], isSameChild)}
          />
        );
      case 'existing':
        return <ExistingRow entry={item.entry} student={item.student} />;
      default:
        return (
          <ReportRow report={item.report} isProblem={item.type === 'problem'} />
        );
    }
  }

  const allItems: PreviewItem[] = [
    ...plan.matches,
    ...plan.reading.problems.map(report => ({
      type: 'problem' as const,
      report,
    })),
    ...plan.reading.skipped.map(report => ({
      type: 'skipped' as const,
      report,
    })),
  ];
  const sections = GROUPS.map(group => {
    const items = allItems.filter(({ type }) => type === group);
    const title = t('rosters.groupCount', {
      group: t(`rosters.groups.${group}`),
      count: items.length,
    });
    const heading = (
      <Section
        title={title}
        action={group === 'question' ? getAnswerAllAction() : undefined}>
        {group === 'problem' && <Caption>{t('rosters.problemHint')}</Caption>}
      </Section>
    );
    return { key: group, title, heading, items };
  }).filter(({ items }) => items.length > 0);
  const hasFilter = sections.length > 1;
  const filteredSection = sections.find(
    ({ key }) => hasFilter && key === filter,
  );

  return (
    <SectionedList
      sections={filteredSection ? [filteredSection] : sections}
      columnCount={columnCount}
      keyExtractor={item =>
        String('entry' in item ? item.entry.row : item.report.row)
      }
      renderItem={renderItem}
      header={
        <Column gap="lg">
          {hasFilter && (
            <ChipGroup<Group | 'all'>
              label={t('rosters.show')}
              hideLabel
              layout="scroll"
              options={[
                { value: 'all', label: t('rosters.all') },
                ...sections.map(({ key, title }) => ({
                  value: key,
                  label: title,
                })),
              ]}
              value={filteredSection?.key ?? 'all'}
              onChange={setFilter}
            />
          )}
          {!filteredSection && children}
        </Column>
      }
      empty={
        <EmptyState
          icon="person-search"
          title={t('rosters.emptyTitle')}
          message={t('rosters.emptyMessage')}
        />
      }
    />
  );
}
