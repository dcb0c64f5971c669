import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  create: 'Crear informe',
  title: 'Informe',
  fileTitle: 'Informe de {{name}}',
  period: 'Periodo',
  periods: {
    week: '7 días',
    month: '1 mes',
    quarter: '3 meses',
    year: '1 año',
  },
  chooseDates: 'Elegir fechas',
  reversedPeriod: 'El último día no puede ser anterior al primero',
  summary: 'Resumen',
  addSummary: 'Escribir un resumen',
  summaryPurpose: 'Va en la primera página',
  summaryPlaceholder: '¿Qué va bien y cuál es el siguiente paso?',
  summaryHint: 'Solo va en este informe. Noticebook no lo guarda.',
  contents: 'Incluir',
  goals: 'Objetivos y gráficas ({{total, number}})',
  marks: 'Notas y comentarios ({{total, number}})',
  evidence: 'Evidencias',
  evidenceHint:
    'Selecciona lo que quieras imprimir. Revisa si aparecen otros estudiantes en cada imagen.',
  selection:
    'Evidencias seleccionadas: {{selectedCount, number}} de {{evidenceCount, number}}',
  noEvidence: 'No hay evidencias para elegir. Prueba con un periodo más largo.',
  noPicture: 'Sin imagen',
  unavailablePictures_one:
    '{{count, number}} imagen seleccionada no está en este dispositivo. Solo se imprimirá su texto.',
  unavailablePictures_other:
    '{{count, number}} imágenes seleccionadas no están en este dispositivo. Solo se imprimirá su texto.',
  unreadablePictures_one: 'No se pudo añadir {{count, number}} imagen',
  unreadablePictures_other: 'No se pudieron añadir {{count, number}} imágenes',
  unreadableMessage:
    'Donde falte una imagen, el informe mostrará solo su fecha y su texto.',
  tooManyPictures:
    'Un informe admite hasta {{limit, number}} imágenes. Quita {{excessCount, number}} para continuar.',
  share: 'Compartir PDF',
  print: 'Imprimir o guardar PDF',
  privacy: {
    title: 'Privacidad',
    leftOut: 'Esto queda fuera a menos que lo marques.',
    nothingLeftOut:
      'No queda nada fuera: no hay observaciones privadas, evidencias compartidas ni nombres de otros estudiantes.',
    notes: 'Tus observaciones privadas',
    notesReason: 'Las del perfil, escritas solo para ti.',
    shared: 'Evidencias compartidas con otros estudiantes ({{total, number}})',
    sharedReason: 'Pueden mostrarlos o describirlos.',
    mentions: 'Textos que nombran a otro estudiante ({{total, number}})',
    mentionsReason:
      'Pueden revelar datos suyos, igual que su foto o grabación.',
    mentionsTitle: 'Textos que nombran a otro estudiante',
    readMentions: 'Leer los textos',
  },
  export: {
    section: 'Tus datos',
    title: 'Exportar todo',
    workspace: 'Todas las clases y estudiantes',
    workspaceWarningTitle: 'No es para las familias',
    workspaceWarning:
      'Este archivo contiene el trabajo de todos tus estudiantes y tus observaciones privadas, y no tiene contraseña. Guárdalo donde tu centro conserve los expedientes. Para un solo estudiante, exporta desde su perfil.',
    contents: 'En el archivo ZIP',
    parts: {
      index: {
        title: 'Objetivos, notas y evidencias',
        description: 'Abre index.html en un navegador',
      },
      media: {
        title: 'Fotos, vídeo y audio',
        description: 'Cada uno en su propio archivo',
      },
      records: {
        title: 'Registros',
        description: 'En JSON, para otros sistemas',
      },
    },
    needsConnection:
      'El servidor de tu centro crea este archivo. Conéctate para descargarlo.',
    unsentWork:
      'Parte del trabajo de este dispositivo aún no ha llegado al servidor y puede faltar en el archivo.',
    download: 'Descargar ZIP',
    progress: '{{percent}} descargado. Mantén abierta esta pantalla.',
    started: 'Descarga iniciada',
    failed: 'La descarga no terminó',
  },
};
