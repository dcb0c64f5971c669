import type { rosters as english } from '../en/rosters';

export const rosters: typeof english = {
  title: 'Importar estudiantes',
  importClasses: 'Importar clases',
  importClassesHint:
    'Una lista de estudiantes con una columna Clase crea todas tus clases de una vez.',
  classNameHint: 'Para los estudiantes cuya clase no figura en la lista.',
  nameClassFirst: 'Ponle nombre a la clase',
  open: 'Importar una lista',
  openShort: 'Importar',
  saveAndImport: 'Guardar e importar una lista',
  fileTitle: 'Desde un archivo',
  fileMessage:
    'Un archivo de Excel (.xlsx), CSV o TSV, como los que exportan el sistema de tu centro, Google Classroom, Canvas o Moodle.',
  fileOffline:
    'Para leer un archivo hace falta conexión. Sin ella puedes pegar una lista.',
  chooseFile: 'Elegir un archivo',
  pasteLabel: 'O pega una lista',
  pastePlaceholder: 'Lucía Vega\nMoreno, Leo',
  pasteClassesPlaceholder:
    'Estudiante, Clase\nLucía Vega, 1.º A\nLeo Moreno, 2.º B',
  pasteHint:
    'Un estudiante por línea, o celdas copiadas de una hoja de cálculo.',
  privacy:
    'Revisarás la lista antes de guardar nada. Solo se conservan nombres, ID, correos y clases.',
  preview: 'Vista previa',
  previewTitle: 'Revisa la lista',
  pastedList: 'Lista pegada',
  sheet: 'Hoja',
  columns: 'Columnas',
  changeColumns: 'Cambiar columnas',
  columnsHint: 'Las columnas que no elijas aquí nunca se guardan.',
  columnNumber: 'Columna {{number}}',
  noColumn: 'No se importa',
  nameColumns: 'Los nombres están en',
  oneColumn: 'Una columna',
  separateColumns: 'Varias columnas',
  fields: {
    fullName: 'Nombre completo',
    firstName: 'Nombre',
    lastName: 'Apellidos',
    secondLastName: 'Segundo apellido',
    externalId: 'ID de estudiante',
    email: 'Correo',
    className: 'Clase',
  },
  example: 'Así se lee la fila {{row}}',
  swapNames: 'Invertir nombre y apellidos',
  nameOrder: 'Orden del nombre',
  nameOrders: {
    automatic: 'Automático',
    firstLast: 'Primero el nombre',
    lastFirst: 'Primero el apellido',
    twoLastNamesFirst: 'Primero dos apellidos',
  },
  nameOrderExamples: {
    automatic: '«Lucía Vega» o «Vega, Lucía»',
    firstLast: '«Lucía Vega» o «Lucía, Vega»',
    lastFirst: '«Vega Lucía» o «Vega, Lucía»',
    twoLastNamesFirst: '«García López Ana»',
  },
  ambiguityTitle: 'Revisa primero las columnas',
  ambiguities: {
    noHeadings:
      'La fila {{row}} no tiene encabezados que Noticebook conozca, así que estas columnas son una suposición.',
    noNameColumn:
      'Los encabezados de la fila {{row}} no indican dónde están el nombre y los apellidos.',
    duplicateColumns:
      'La fila {{row}} tiene más de una columna para «{{text}}».',
    guardianEmail:
      '«{{text}}», en la fila {{row}}, podría ser el correo de la familia, así que no se importa.',
  },
  confirmColumns: 'Está bien',
  destination: 'Adónde van los estudiantes',
  destinations: {
    currentClass: 'A esta clase',
    listedClasses: 'A sus clases',
  },
  classes: 'Clases que se importan',
  allClasses: 'Las {{count, number}} clases',
  noClasses: 'Ninguna',
  newClasses_one: 'Se crea {{count, number}} clase: {{names}}',
  newClasses_other: 'Se crean {{count, number}} clases: {{names}}',
  show: 'Mostrar',
  all: 'Todo',
  groups: {
    problem: 'Problemas',
    question: 'Dudas',
    new: 'Nuevos',
    existing: 'Ya los tienes',
    skipped: 'Omitidos',
  },
  groupCount: '{{group}} · {{count, number}}',
  problemHint:
    'Estas filas no se importan. Corrígelas y vuelve a importar: nadie se añade dos veces.',
  row: 'Fila {{row}}',
  rowReason: 'Fila {{row}}: {{reason}}',
  reasons: {
    extraCells:
      'Tiene más celdas que encabezados, quizá por una coma dentro de un nombre.',
    missingName: 'Falta el nombre.',
    ambiguousName: 'El nombre tiene más de una coma y su orden no está claro.',
    invalidName: 'Esto no parece un nombre.',
    damagedName:
      'Se perdió una letra al guardar el archivo. Expórtalo de nuevo como .xlsx o «CSV UTF-8».',
    damagedId:
      'Una hoja de cálculo ha cambiado el ID por «{{value}}». Exporta la lista de nuevo sin editarla.',
    invalidId: 'Esto no parece un ID de estudiante.',
    invalidEmail: '«{{value}}» no es una única dirección de correo.',
    duplicateId:
      'La fila {{otherRow}} tiene el mismo ID, {{value}}, con otro nombre.',
    duplicateName:
      'La fila {{otherRow}} tiene el mismo nombre. Si son dos personas, da un ID a cada una o añade esta a mano.',
    note: 'Un título, una nota o una fila sin nombre',
    notStudent: 'No es estudiante',
    inactive: 'Está de baja',
    testStudent: 'Una cuenta de prueba',
    repeated: 'Repite la fila {{otherRow}}',
  },
  questions: {
    name: 'Ya tienes a alguien con este nombre:\n{{details}}',
    externalId: 'Mismo ID que tu estudiante {{name}}:\n{{details}}',
    email: 'Mismo correo que tu estudiante {{name}}:\n{{details}}',
  },
  questionLabel: '¿Es {{name}}, de la fila {{row}}, la misma persona?',
  sameChild: 'Misma persona',
  otherChild: 'Otra persona',
  allSame: 'Todos coinciden',
  allOther: 'Todos son otros',
  unchanged: 'Sin cambios',
  joins: 'Se une a {{name}}',
  gainsId: 'Se añade su ID',
  gainsEmail: 'Se añade su correo',
  emptyTitle: 'No se han encontrado estudiantes',
  emptyMessage:
    'Revisa las columnas y las clases, o vuelve atrás y elige otra lista.',
  confirm_one: 'Importar {{count, number}} estudiante',
  confirm_other: 'Importar {{count, number}} estudiantes',
  nothingNew: 'Nada que importar',
  imported_one: '{{count, number}} estudiante importado',
  imported_other: '{{count, number}} estudiantes importados',
  errors: {
    rosterTooLarge:
      'Este archivo ocupa más de {{megabytes}} MB. Exporta solo tus clases.',
    workbookTooLarge:
      'Este libro contiene demasiados datos. Copia la lista en uno nuevo o guárdala como CSV.',
    tooManyRows:
      'Esta lista tiene más de {{rowLimit, number}} filas. Impórtala por partes.',
    unsupportedRoster:
      'Noticebook no lee archivos PDF, Word, Numbers, .ods, de Excel antiguo (.xls) ni protegidos con contraseña. Guarda la lista como .xlsx o CSV, o copia los nombres y pégalos abajo.',
    damagedWorkbook: 'Este libro está dañado. Descárgalo o guárdalo de nuevo.',
    emptyRoster:
      'No hay estudiantes. Elige un archivo o pega una lista de nombres.',
    unbalancedQuote:
      'La fila {{row}} tiene unas comillas (") fuera de lugar. Quítalas y vuelve a intentarlo.',
    secondHeader:
      'En la fila {{row}} empieza otra tabla con otros encabezados. Importa cada tabla por separado.',
  },
};
