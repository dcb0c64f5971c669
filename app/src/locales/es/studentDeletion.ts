import type { studentDeletion as english } from '../en/studentDeletion';

export const studentDeletion: typeof english = {
  title: 'Eliminar estudiante',
  summaryTitle: 'Se elimina junto con {{name}}',
  counts: {
    goals: 'Objetivos',
    grades: 'Calificaciones',
    filings: 'Asignaciones e intentos',
    evidence: 'Evidencias no asignadas a nadie más',
    deletedItems: 'En la Papelera',
  },
  unenrolHint: '¿Solo deja una clase? Dale de baja y se conservará todo esto.',
  scanning: 'Buscando este nombre en lo que has escrito…',
  sections: {
    groupEvidence: {
      title: 'Evidencias de grupo',
      hint: 'Siguen con los demás estudiantes salvo que las marques.',
      option: 'Eliminar para todos',
    },
    formerEvidence: {
      title: 'Evidencias cuya asignación eliminaste',
      hint: 'Se quedan donde están salvo que las marques.',
      option: 'Eliminar esta evidencia',
    },
    note: {
      title: 'Observaciones que mencionan el nombre',
      hint: 'Se quedan como están salvo que las edites o las marques.',
      option: 'Eliminar esta evidencia',
    },
    caption: {
      title: 'Descripciones que mencionan el nombre',
      hint: 'Se quedan como están salvo que las edites o las marques.',
      option: 'Borrar esta descripción',
    },
    text: {
      title: 'Otros textos que mencionan el nombre',
      hint: 'Se quedan como están salvo que los edites o los marques para sustituir el nombre por «…».',
      option: 'Quitar el nombre',
    },
  },
  textKinds: {
    students: 'Observaciones del perfil',
    grades: 'Comentarios',
    goals: 'Objetivo',
    activities: 'Actividad',
    announcements: 'Aviso',
    modules: 'Módulo',
    classes: 'Nombre de la clase',
  },
  filedTo: 'Asignada a {{names}}',
  unfiled: 'En tu Bandeja',
  itemAction: '{{action}}: {{item}}',
  confirmTitle: '¿Eliminar a {{name}}?',
  evidenceDeleted_one:
    'También se elimina {{count, number}} evidencia marcada.',
  evidenceDeleted_other:
    'También se eliminan {{count, number}} evidencias marcadas.',
  otherFilingsLost_one: 'Otro estudiante pierde {{count, number}} asignación.',
  otherFilingsLost_other:
    'Otros estudiantes pierden {{count, number}} asignaciones.',
  captionsCleared_one: 'Se borra {{count, number}} descripción.',
  captionsCleared_other: 'Se borran {{count, number}} descripciones.',
  namesRemoved_one: 'Se quita el nombre de {{count, number}} texto.',
  namesRemoved_other: 'Se quita el nombre de {{count, number}} textos.',
  warning:
    'Sus datos se borran al instante, sin pasar por la Papelera. No se puede deshacer.',
  deleted: 'Se ha eliminado a {{name}}',
};
