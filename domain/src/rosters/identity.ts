import { splitSearchTerms } from '../rules/search';
import type { RosterStudent } from './readRow';

/** A student's fields in comparable form. An unset field is empty. */
export interface Identity {
  /** The name's folded words in alphabetical order, so that name order makes no difference. */
  name: string;
  firstName: string;
  externalId: string;
  email: string;
}

function buildNameKey(name: string): string {
  return splitSearchTerms(name.replace(/-/g, ' ')).sort().join(' ');
}

export function buildIdentity({
  firstName,
  lastName,
  externalId,
  email,
}: RosterStudent): Identity {
  return {
    name: buildNameKey(`${firstName} ${lastName}`),
    firstName: buildNameKey(firstName),
    externalId: externalId?.toLowerCase() ?? '',
    email: email ?? '',
  };
}

/** Equal for "3 B", "3b" and "3-B". */
export function buildClassKey(className: string): string {
  return splitSearchTerms(className.replace(/(\d)\W+(?=\d)/g, '$1/')).join('');
}
