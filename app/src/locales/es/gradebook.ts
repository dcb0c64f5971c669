import type { gradebook as english } from '../en/gradebook';

export const gradebook: typeof english = {
  title: 'Calificaciones',
  shortcutHint: 'Consulta, pon y exporta todas las notas',
  emptyMessage:
    'Aquí verás una fila por estudiante y una columna por actividad.',
  points_one: '{{count, number}} pt',
  points_other: '{{count, number}} pts',
  missing: 'Sin entregar',
  rated: 'Valorada',
  unsaved: 'Sin guardar',
  average: 'Media {{percent}}',
  noAverage: 'Sin media',
  classAverage: 'Media de la clase',
  scoreFor: 'Nota de {{name}}, {{title}}',
  openGrading: 'Abrir calificación',
  undo: 'Deshacer el último cambio',
  undone: 'Deshecho para {{name}}: {{title}}',
  cleared: 'Borrado para {{name}}',
  notSaved: 'No se guardó para {{name}}. {{error}}',
  keyboardHint:
    'Escribe una nota, o EX para eximir  ·  Intro baja  ·  Tab avanza  ·  Esc cancela  ·  Supr borra',
  export: {
    action: 'Exportar',
    title: 'Exportar notas',
    format: 'Exportar para',
    formats: {
      spreadsheet: {
        name: 'Hoja de cálculo',
        hint: 'Notas, medias y comentarios, para Excel, Numbers o Google Sheets.',
        fileTitle: 'Notas {{name}}',
      },
      canvas: {
        name: 'Canvas',
        hint: 'En Canvas, abre Calificaciones y luego Importar. Una casilla vacía borra la nota de allí, así que revisa los cambios que muestre.',
        fileTitle: 'Canvas {{name}}',
        unmatched:
          'Toca un nombre para escribir su ID. Sin él, Canvas prueba con el correo y el nombre exacto, y después te pregunta.',
      },
      moodle: {
        name: 'Moodle',
        hint: 'En Moodle, abre Calificaciones y luego Importar. Las exenciones quedan vacías, y una casilla vacía borra la nota de allí.',
        fileTitle: 'Moodle {{name}}',
        unmatched:
          'Toca un nombre para completar sus datos. Hasta entonces se omite, para que Moodle acepte el resto.',
      },
    },
    activities: 'Actividades',
    allActivities: 'Todas las actividades',
    none: 'Ninguna',
    selection: '{{count, number}} de {{total, number}}',
    noActivities: 'Elige al menos una actividad',
    matchBy: 'Identificar estudiantes por',
    unmatched_one:
      '{{system}} no puede identificar a {{count, number}} estudiante',
    unmatched_other:
      '{{system}} no puede identificar a {{count, number}} estudiantes',
    omitted: 'Se omite',
    keys: {
      externalId: {
        missingKey: 'Sin ID de estudiante',
        duplicateKey: 'Mismo ID que otro estudiante',
        allMatched: 'Cada estudiante tiene su propio ID.',
      },
      email: {
        missingKey: 'Sin correo electrónico',
        duplicateKey: 'Mismo correo que otro estudiante',
        allMatched: 'Cada estudiante tiene su propio correo.',
      },
    },
    submit_one: 'Exportar {{count, number}} estudiante',
    submit_other: 'Exportar {{count, number}} estudiantes',
    headings: {
      average: 'Media (%)',
      score: '{{title}} (sobre {{maximum, number}})',
      feedback: '{{title}} (comentarios)',
    },
  },
  trials: {
    action: 'Exportar intentos',
    fileTitle: 'Intentos {{name}} - {{title}}',
    headings: {
      student: 'Estudiante',
      externalId: 'ID de estudiante',
      goal: 'Objetivo',
      number: 'Intento',
      date: 'Fecha',
      met: 'Logrado (1 = sí)',
      promptLevel: 'Nivel de ayuda',
      caption: 'Descripción',
    },
  },
};
