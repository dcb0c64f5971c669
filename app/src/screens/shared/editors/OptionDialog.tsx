import { foldSearchText, splitSearchTerms } from '@noticebook/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Column, List } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Dialog, RadioRow, SearchField } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

/** A longer list is virtualized and gets a search field. */
const MAX_SHORT_LIST_LENGTH = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionDialogProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  /** Adds a first option that selects `undefined`. */
  noneLabel?: string;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
  /** Pinned below the options, such as a button that creates one. */
  footer?: ReactNode;
  onChange(value: Value | undefined): void;
  /** Also called after `onChange`. */
  onClose(): void;
}

const SearchSlot = styled.View`
  padding: ${({ theme }) => theme.space.xs}px
    ${({ theme }) => theme.sizes.pageMargin}px;
`;

/** Picks one of any number of options. Mount it to open it. */
export function OptionDialog<Value extends string>({
  title,
  options,
  value,
  noneLabel,
  emptyMessage,
  footer,
  onChange,
  onClose,
}: OptionDialogProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const allOptions: Option<Value | undefined>[] = noneLabel
    ? [{ value: undefined, label: noneLabel }, ...options]
    : options;

  function renderOption(option: Option<Value | undefined>): ReactElement {
    return (
      <RadioRow
        variant="card"
        label={option.label}
        description={option.description}
        aria-label={[option.label, option.description]
          .filter(Boolean)
          .join(', ')}
        checked={option.value === value}
        onSelect={() => {
          onChange(option.value);
          onClose();
        }}
      />
    );
  }

  // No `radiogroup` role: arrow keys would select the next option, which closes the dialog.
  if (options.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <Dialog visible title={title} footer={footer} onClose={onClose}>
        <Column gap="sm">
          {allOptions.map(option => (
            <Column key={option.value ?? ''}>{renderOption(option)}</Column>
          ))}
        </Column>
        {options.length === 0 && emptyMessage ? (
          <Caption>{emptyMessage}</Caption>
        ) : null}
      </Dialog>
    );
  }

  const terms = splitSearchTerms(query);
  const matches = allOptions.filter(({ label, description = '' }) =>
    terms.every(term =>
      foldSearchText(`${label} ${description}`).includes(term),
    ),
  );
  return (
    <Dialog
      visible
      scroll={false}
      title={title}
      footer={footer}
      onClose={onClose}>
      <SearchSlot>
        <SearchField
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      </SearchSlot>
      <List
        data={matches}
        keyExtractor={option => option.value ?? ''}
        renderItem={({ item }) => renderOption(item)}
        empty={<Caption align="center">{t('filing.noOptionMatches')}</Caption>}
      />
    </Dialog>
  );
}
