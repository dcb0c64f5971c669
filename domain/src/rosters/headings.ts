import { foldWords } from './cells';
import type { NameOrder } from './rosterTable';

export type ColumnMeaning =
  | 'firstName'
  | 'lastName'
  | 'secondLastName'
  /** A whole name, or the part that no other column holds, as "Name" beside "Vorname". */
  | 'name'
  | 'schoolId'
  | 'platformId'
  | 'email'
  | 'className'
  | 'role'
  | 'status'
  | 'enabled';

export interface HeadingMatch {
  meaning: ColumnMeaning;
  /** Among columns of one meaning, the lowest rank wins. */
  rank: number;
  /** The heading says that it is about the student, as "Student e-mail" does. */
  namesStudent: boolean;
  nameOrder?: NameOrder;
}

interface HeadingRule extends Pick<HeadingMatch, 'meaning' | 'nameOrder'> {
  pattern: RegExp;
  requiresStudent?: boolean;
}

const STUDENT =
  'students?|pupils?|learners?|child|participants?|alumn(?:ado|[oa]s?)|estudiantes?|eleves?|etudiante?s?|schue?ler(?:innen|in|s)?|teilnehmer(?:in)?';
const STUDENT_AFFIX = new RegExp(`\\b(?:${STUDENT})`, 'g');
const STUDENT_WORD = new RegExp(`\\b(?:${STUDENT})\\b`);
/** Includes the remains of "(s)", "/a", "/in" and French elisions. */
const FILLER_WORDS =
  /\b(?:of|the|and|legal|de|del|la|y|du|et|des|der|und|in|innen|[adls])\b/g;

const GUARDIAN_WORD =
  /\b(?:parent|guardian|mother|father|carer|contact|emergency|padre|madre|tutor(?! group)|apoderad|acudiente|responsable|pere\b|mere\b|tuteur|eltern|mutter\b|vater|erziehungsber|sorgeber)/;
const CONFIDENTIAL_WORD =
  /pass(?:word|wort|code)|kennwort|contrasena|mot de passe|birth|nacimiento|naissance|geburt|\b(?:dob|d o b|pin|ssn|ne e le)\b/;

const FIRST =
  '(?:first|given|christian|fore|f)names?|first|prenoms?|vornamen?|primernombre|nombrepila';
const LAST =
  '(?:last|family|sur|l)names?|last|nomfamille|(?:nach|familien|zu)name|apellidos?';
const NUMBER = '(?:id|number|num|no|n|nr|numero|nummer|code|codigo)';

function defineRule(
  meaning: ColumnMeaning,
  source: string,
  options: Pick<HeadingRule, 'nameOrder' | 'requiresStudent'> = {},
): HeadingRule {
  return { meaning, pattern: new RegExp(`^(?:${source})$`), ...options };
}

/**
 * In order of preference. A pattern must match the whole heading, less its spaces, filler words and
 * words for "student". A heading about anyone else, such as "Parent e-mail", therefore matches none.
 */
const HEADING_RULES = [
  defineRule('firstName', FIRST),
  defineRule(
    'lastName',
    `${LAST}|(?:primer|1er)apellido|apellido(?:1|paterno)`,
  ),
  defineRule(
    'secondLastName',
    '(?:segundo|2do|2o?)apellido|apellido(?:2|materno)|second(?:last|sur)name',
  ),
  defineRule('name', 'apellidosnombres?', { nameOrder: 'twoLastNamesFirst' }),
  defineRule(
    'name',
    `(?:full)?(?:name)?(?:${LAST}|nom|name)(?:${FIRST}|nombres?)(?:middle|mi?)?|sortablename`,
    { nameOrder: 'lastFirst' },
  ),
  defineRule(
    'name',
    `(?:full)?(?:name)?(?:${FIRST}|nombres?|vor)(?:${LAST}|nom|name)`,
  ),
  defineRule('name', 'fullname|nombrecompleto|nomcomplet|vollstae?ndigername'),
  defineRule('name', 'name[ns]?|nombres?|noms?'),
  defineRule('name', '', { requiresStudent: true }),
  defineRule('name', 'displayname'),
  defineRule(
    'schoolId',
    `(?:sis|mis)(?:user|benutzer)?${NUMBER}|(?:id|identifiant|identificacion)(?:usuario|utilisateur)?sis(?:usuario|utilisateur)?`,
  ),
  defineRule('schoolId', 'number|num|no|n|nr|numero|nummer', {
    requiresStudent: true,
  }),
  defineRule('schoolId', 'id|code|codigo|identifiant|kennung', {
    requiresStudent: true,
  }),
  defineRule(
    'schoolId',
    `(?:local|perm|external)${NUMBER}|identifier|id(?:number|no|nummer|nr)|numeroid(?:entification|entificacion)?`,
  ),
  defineRule('schoolId', 'upn|nia|ine|matricul[ae]|matrikel(?:nummer|nr)'),
  defineRule(
    'schoolId',
    `(?:admissions?|adm?|registration)${NUMBER}|${NUMBER}?(?:expediente|matricula)`,
  ),
  defineRule('schoolId', `(?:state|roll)${NUMBER}|ssid`),
  defineRule('platformId', 'id'),
  defineRule('platformId', '(?:canvas|moodle)?userid|sourcedid'),
  defineRule(
    'email',
    '(?:school|schul)e?mail(?:address)?|correo(?:electronico)?(?:institucional|escolar)',
  ),
  defineRule(
    'email',
    '(?:primary|adresse|direccion)?(?:e?mail|courriel|mel|correo(?:electronico)?)(?:address|adresse)?|adresseelectronique',
  ),
  defineRule(
    'className',
    '(?:nombre|nom)?(?:class|clase|classe|klassen?)(?:name)?',
  ),
  defineRule(
    'className',
    '(?:section|seccion|grupo|unidad|division|abschnitt)(?:name)?',
  ),
  defineRule(
    'className',
    'homeroom|form|reg|(?:reg|registration|tutor|form|teaching)group|lerngruppe',
  ),
  defineRule('className', '(?:course|curso|cours|kurs)(?:name)?'),
  defineRule('className', 'period'),
  defineRule('role', 'rol(?:es?|len?)?|usertype'),
  defineRule('status', '(?:enroll?ment)?status|estado|statut'),
  defineRule('enabled', 'enabled(?:user)?|active|activo|actif|aktiv'),
];

function foldHeading(heading: string): string {
  return foldWords(
    heading
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/#$/, ' number')
      .replace(/[ºª]/g, ''),
  );
}

export function matchHeading(heading: string): HeadingMatch | undefined {
  const words = foldHeading(heading);
  const otherWords = words.replace(STUDENT_AFFIX, '');
  const namesStudent = otherWords !== words;
  const key = otherWords.replace(FILLER_WORDS, '').replace(/ /g, '');
  const ruleIndex = HEADING_RULES.findIndex(
    ({ pattern, requiresStudent }) =>
      (namesStudent || !requiresStudent) && pattern.test(key),
  );
  const rule = HEADING_RULES[ruleIndex];
  return (
    rule && {
      meaning: rule.meaning,
      nameOrder: rule.nameOrder,
      namesStudent,
      rank: 2 * ruleIndex + (namesStudent ? 0 : 1),
    }
  );
}

export function isNameHeading(match: HeadingMatch | undefined): boolean {
  return ['firstName', 'lastName', 'name'].includes(match?.meaning ?? '');
}

export function mentionsStudent(text: string): boolean {
  return STUDENT_WORD.test(foldHeading(text));
}

export function mentionsGuardian(text: string): boolean {
  return GUARDIAN_WORD.test(foldHeading(text));
}

/** Passwords, birth dates and the like, which are not even offered for mapping. */
export function isConfidentialHeading(heading: string): boolean {
  return CONFIDENTIAL_WORD.test(foldHeading(heading));
}
