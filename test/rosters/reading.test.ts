import {
  parseRosterText,
  readRosterStudents,
  RosterError,
} from '@noticebook/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

function readLines(lines, mappingChanges = {}) {
  const [table] = parseRosterText(lines.join('\n'));
  return {
    ...table,
    ...readRosterStudents(table.rows, { ...table.mapping, ...mappingChanges }),
  };
}

function formatEntry({ firstName, lastName, externalId, email, classNames }) {
  return [firstName, lastName, externalId, email, ...classNames]
    .filter(Boolean)
    .join(' | ');
}

function expectStudents(lines, expectedStudents) {
  const { entries, problems, ambiguity } = readLines(lines);
  expect({ students: entries.map(formatEntry), problems, ambiguity }).toEqual({
    students: expectedStudents,
    problems: [],
    ambiguity: null,
  });
}

describe('exports', () => {
  test.each([
    [
      'Google Classroom',
      [
        'Last Name,First Name,Email Address,Leaf diary',
        'Date,,,3-Mar-27',
        'Points,,,10',
        'Class average,,,8',
        'Date,Ken,Ken@School.example,8',
      ],
      ['Ken | Date | ken@school.example'],
    ],
    [
      'Canvas without SIS IDs',
      [
        'Student,ID,SIS User ID,Section',
        '  Points Possible,,,',
        '"Diaz, Eva",901,,4B',
        '"Student, Test",902,,4B',
      ],
      ['Eva | Diaz | 4B'],
    ],
    [
      'Canvas with separate name columns',
      [
        'LastName,FirstName,ID,SIS User ID,Section',
        '  Points Possible,,,,',
        'Diaz,Eva,901,007,4B',
        'Student,Test,902,,4B',
      ],
      ['Eva | Diaz | 007 | 4B'],
    ],
    [
      'a summary row whose label is not its first cell',
      [
        'Score,Student',
        '(read only),Points Possible',
        '8,Average',
        '8,Eva Diaz',
      ],
      ['Eva | Diaz'],
    ],
    [
      'a Moodle gradebook in Spanish',
      [
        'Nombre,Apellido(s),"Número de ID",Institución,"Dirección de correo"',
        'Iñaki,Ruiz Sáez,007,,i@centro.example',
      ],
      ['Iñaki | Ruiz Sáez | 007 | i@centro.example'],
    ],
    [
      'a US student information system',
      [
        'ID,Student_Number,State_StudentNumber,LastFirst,DOB,Home_Room,GuardianEmail',
        '51,000417,88,"King, Jr., Martin",01/15/2018,12,mum@home.example',
      ],
      ['Martin | King Jr. | 000417 | 12'],
    ],
    [
      'a UK management information system',
      [
        'Class:,4B,Teacher:,Ms Dale',
        'Legal Surname,Legal Forename,Reg Group,Adno',
        'Page,Elle,4B,004512',
        '',
        'Total: 1',
        'Printed by,Ms Dale',
        'Page 1 of 1',
      ],
      ['Elle | Page | 004512 | 4B'],
    ],
    [
      'French headings',
      [
        'N°;Nom;Prénom;Né(e) le;INE;Classe;Adresse e-mail',
        '1;LE GALL;Maël;02/03/2018;0123456789A;CE2;m@ecole.example',
        'Effectif : 1',
      ],
      ['Maël | LE GALL | 0123456789A | m@ecole.example | CE2'],
    ],
    [
      'French last names in capitals',
      ['Nom de l’élève', 'LE GALL Maël', 'DUPONT Anne Marie', 'LI Wei'],
      ['Maël | LE GALL', 'Anne Marie | DUPONT', 'Wei | LI'],
    ],
    [
      'German headings',
      [
        'Nr.;Name;Vorname;Schüler-Nr.;Klasse',
        '1;Müller;Jörg;0815;3a',
        'Anzahl;1',
      ],
      ['Jörg | Müller | 0815 | 3a'],
    ],
    [
      'two Spanish last name columns',
      [
        'Nº;NIA;Primer apellido;Segundo apellido;Nombre;Grupo',
        '1;0042;García;de la Torre;Ana Sofía;3º A',
      ],
      ['Ana Sofía | García de la Torre | 0042 | 3º A'],
    ],
    [
      '"Alumno/a"',
      ['Alumno/a;Unidad', 'García López, Ana;3A'],
      ['Ana | García López | 3A'],
    ],
    [
      '"Apellidos y nombre"',
      ['Apellidos y nombre', 'de la Torre López Ana Sofía'],
      ['Ana Sofía | de la Torre López'],
    ],
    ['"Name" beside "Surname"', ['Name,Surname', 'Eva,Diaz'], ['Eva | Diaz']],
    [
      'a whole name beside a first name',
      ['Name,First name', 'Eva Diaz,Eva'],
      ['Eva | Diaz'],
    ],
    [
      'guardians before the student',
      [
        'Parent first name,Parent last name,Parent e-mail,Teacher name,Student first name,Student last name,Student #',
        'Rosa,Vega,rosa@home.example,Dale,Eva,Diaz,7',
      ],
      ['Eva | Diaz | 7'],
    ],
    [
      'guardians under a merged heading',
      [
        'Student,,Guardian,,',
        'First name,Last name,First name,Last name,Email',
        'Eva,Diaz,Rosa,Vega,rosa@home.example',
      ],
      ['Eva | Diaz'],
    ],
    [
      'staff, guardians and leavers',
      [
        'role,enabledUser,givenName,familyName',
        'Student,true,Eva,Diaz',
        'guardian,true,Rosa,Vega',
        'librarian,true,Cam,Dale',
        'student,false,Dee,Lee',
      ],
      ['Eva | Diaz'],
    ],
    ['the roles of a play', ['Name,Role', 'Eva Diaz,Narrator'], ['Eva | Diaz']],
    [
      'a header on each page',
      ['Name,UPN', 'Eva Diaz,A1', 'NAME,UPN', 'Kofi Boateng,A2'],
      ['Eva | Diaz | A1', 'Kofi | Boateng | A2'],
    ],
    [
      'a row for each class',
      ['Name,ID,Class', 'Eva Diaz,7,Art', 'Eva Diaz,7,Music', 'Eva Diaz,7,Art'],
      ['Eva | Diaz | 7 | Art | Music'],
    ],
    [
      'a footer in the ID column',
      [
        'ID,Name',
        '7,Eva Diaz',
        'Run on 3 March 2027',
        'Do not share this list',
      ],
      ['Eva | Diaz | 7'],
    ],
    [
      'a title that looks like a heading',
      ['Students', 'Name,Age', 'Eva Diaz,8'],
      ['Eva | Diaz'],
    ],
    [
      'a child with one name',
      ['First name,Last name,ID', 'Sari,,', 'Dewi,-,N/A'],
      ['Sari', 'Dewi'],
    ],
    [
      'protected leading zeros',
      ['Name,ID', 'Eva,="007"', "Kofi,'008", 'Mo,9.0'],
      ['Eva | 007', 'Kofi | 008', 'Mo | 9'],
    ],
    [
      'a delimiter declaration',
      ['sep=~', 'First~Last', 'Eva~Diaz'],
      ['Eva | Diaz'],
    ],
  ])('%s', (_name, lines, expectedStudents) =>
    expectStudents(lines, expectedStudents),
  );

  test('delimiter, line end, letter case, padding and column order make no difference', () => {
    const rows = [
      ['First name', 'Last name', 'Student ID', 'Birth date'],
      ['Eva', 'O’Neil', '007', '2018-03-02'],
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(',', ';', '\t', '|'),
        fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
        fc.constantFrom('toUpperCase', 'toLowerCase'),
        fc.constantFrom('$&', '"$&"', ' $& ', '\u00A0$&\u200B', ' "$&"'),
        fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
        (delimiter, lineEnd, changeCase, cellTemplate, order) => {
          const [header, row] = rows.map(cells =>
            order
              .map(index => cells[index].replace(/.+/, cellTemplate))
              .join(delimiter),
          );
          expectStudents(
            [['Year 3, spring', header[changeCase](), row].join(lineEnd)],
            ['Eva | O’Neil | 007'],
          );
        },
      ),
      { seed: 1 },
    );
  });

  test('passwords and birth dates are not in the table', () => {
    const { rows } = readLines([
      'Name,Password,Date of birth,House',
      'Eva Diaz,secret,2018-03-02,Oak',
    ]);
    expect(rows[0].cells).toEqual(['Eva Diaz', 'Oak']);
  });
});

describe('a list without headings', () => {
  test.each([
    ['Mia van der Berg', 'Mia | van der Berg'],
    ['Ana Sofía Ruiz', 'Ana Sofía | Ruiz'],
    ['Martin King, Jr.', 'Martin | King Jr.'],
    ['TJ Smith', 'TJ | Smith'],
    ['李明', '李明'],
    ['12. Eva Diaz', 'Eva | Diaz'],
    ['• Diaz, Eva', 'Eva | Diaz'],
    ['Eva Diaz <eva@school.example>', 'Eva | Diaz | eva@school.example'],
    ['Eva Diaz\teva@school.example', 'Eva | Diaz | eva@school.example'],
  ])('reads %s', (line, expectedStudent) =>
    expectStudents([line], [expectedStudent]),
  );

  test.each([
    ['lastFirst', 'Nguyễn Văn An', 'Văn An | Nguyễn'],
    ['firstLast', 'Eva, Diaz', 'Eva | Diaz'],
  ])('follows the name order %s', (nameOrder, line, expectedStudent) => {
    expect(readLines([line], { nameOrder }).entries.map(formatEntry)).toEqual([
      expectedStudent,
    ]);
  });

  test('guesses its columns from their values', () => {
    expect(
      readLines(['1\tEva\tDiaz\t02/03/2018\t007']).mapping.columns,
    ).toEqual({ firstName: 1, lastName: 2, externalId: 4 });
  });
});

test.each([
  ['noHeadings', 1, ['Diaz,Eva', 'Boateng,Kofi']],
  ['noHeadings', 1, ['Diaz,Eva,Student', 'Boateng,Kofi,Student']],
  ['noNameColumn', 2, ['', 'Etunimi,Sukunimi,Email', 'Eva,Diaz,']],
  ['noNameColumn', 1, ['First name,Fam.', 'Eva,Diaz']],
  ['noNameColumn', 1, ['Last name,ID', 'Diaz,7']],
  ['duplicateColumns', 1, ['Name,Name', 'Eva Diaz,Rosa Vega']],
  [
    'guardianEmail',
    1,
    ['Name,Mother,Email', 'Eva Diaz,Rosa Vega,rosa@home.example'],
  ],
])('the ambiguity %s names row %i of %j', (code, row, lines) => {
  expect(readLines(lines).ambiguity).toMatchObject({ code, row });
});

test.each([
  ['extraCells', 'Boateng, Kofi,8,k@school.example'],
  ['missingName', ',8,'],
  ['ambiguousName', '"Boateng, Kofi, Ama",8,'],
  ['invalidName', 'k@school.example;Kofi,8,'],
  ['invalidName', `${'K'.repeat(201)},8,`],
  ['damagedName', '?ukasz Nowak,8,'],
  ['damagedId', 'Kofi,1.23457E+11,'],
  ['damagedId', 'Kofi,#REF!,'],
  ['invalidId', `Kofi,${'8'.repeat(201)},`],
  ['invalidEmail', 'Kofi,8,kofi@school'],
  ['duplicateId', 'Kofi,7,'],
  ['duplicateName', 'SARI,,'],
])('a row with the problem %s is listed apart (case %#)', (code, line) => {
  const { entries, problems } = readLines([
    'Name,ID,Email',
    'Eva Diaz,7,',
    '',
    'Sari,,',
    line,
  ]);
  expect(problems).toMatchObject([{ code, row: 5 }]);
  expect(entries).toHaveLength(2);
});

test.each([
  ['unbalancedQuote', 3, ['Name,ID', 'Eva,7', '"Kofi,8', 'Mo,9']],
  [
    'secondHeader',
    3,
    [
      'First name,Last name',
      'Eva,Diaz',
      'Last name,First name',
      'Boateng,Kofi',
    ],
  ],
  ['emptyRoster', undefined, ['Name,ID']],
  ['emptyRoster', undefined, [' ', ',,']],
])('%s refuses the whole text', (code, row, lines) => {
  expect(() => readLines(lines)).toThrow(
    expect.objectContaining({ code, row }),
  );
});

test('any text is read or refused with a RosterError', () => {
  const unit = fc.constantFrom(
    'Name',
    'Email',
    'ID',
    'Eva',
    ',',
    ';',
    '"',
    '\n',
    '\t',
    ' ',
    '@',
    '7',
    '\ud800',
    '\0',
  );
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), text => {
      try {
        readLines([text]);
        return true;
      } catch (error) {
        return error instanceof RosterError;
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
