import type { RosterEntry } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Body, Caption, MonoLabel } from '@/components/texts';
import { useTranslation } from '@/locales/useTranslation';

const IDENTIFIER_FIELDS = ['externalId', 'email'] as const;

const Panel = styled.View`
  gap: ${({ theme }) => theme.space.xs}px;
  padding: ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ theme }) => theme.colors.subtle};
`;

const Values = styled.View`
  flex-flow: row wrap;
  column-gap: ${({ theme }) => theme.space.xxl}px;
  row-gap: ${({ theme }) => theme.space.xs}px;
`;

const Value = styled.View`
  max-width: 100%;
`;

/** One entry with its fields labelled, in which a wrong column or name order is easy to see. */
export function ExampleEntry({ entry }: { entry: RosterEntry }): ReactElement {
  const { t } = useTranslation();
  const fields = [
    'firstName',
    'lastName',
    ...IDENTIFIER_FIELDS.filter(field => entry[field]),
  ] as const;
  return (
    <Panel>
      <MonoLabel>{t('rosters.example', { row: entry.row })}</MonoLabel>
      <Values>
        {fields.map(field => (
          <Value key={field} accessible>
            <Caption>{t(`rosters.fields.${field}`)}</Caption>
            <Body strong>{entry[field] || '–'}</Body>
          </Value>
        ))}
      </Values>
    </Panel>
  );
}
