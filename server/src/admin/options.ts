import { mailLanguageSchema } from '@noticebook/domain';
import { Option } from 'commander';
import { EXIT_CODES, OperatorError } from '../operatorError';

export const languageOption = new Option(
  '--language <code>',
  'the language of the mail or export',
)
  .choices(mailLanguageSchema.options)
  .default('en');

export const yesOption = new Option(
  '--yes',
  'confirm that this cannot be undone',
);

export function assertConfirmed(
  { yes }: { yes?: boolean },
  action: string,
): void {
  if (!yes)
    throw new OperatorError(
      `--yes is required to ${action}. This cannot be undone.`,
      EXIT_CODES.usage,
    );
}
