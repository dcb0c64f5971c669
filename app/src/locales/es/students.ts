import type { students as english } from '../en/students';

export const students: typeof english = {
  title: 'Estudiantes',
  count_one: '{{count, number}} estudiante',
  count_other: '{{count, number}} estudiantes',
  add: 'Añadir estudiante',
  edit: 'Editar estudiante',
  added: 'Se ha añadido a {{name}}',
  saved: 'Estudiante guardado',
  firstName: 'Nombre',
  lastName: 'Apellidos',
  externalId: 'ID de estudiante',
  externalIdValue: 'ID {{externalId}}',
  email: 'Correo electrónico',
  emailHint:
    'Algunos libros de calificaciones lo usan para identificar al estudiante. No se le envía nada.',
  notes: 'Observaciones',
  notesHint: 'Solo tú puedes verlas.',
  emptyTitle: 'Aún no hay estudiantes',
  emptyMessage:
    'Añade a los estudiantes de esta clase para empezar a asignarles evidencias.',
  existingMatches: '¿Ya es tu estudiante?',
  addExisting: 'Añadir a {{name}} a esta clase',
  archivedClass: '{{name}} (archivada)',
  noClass: 'Sin clase',
  pickerTitleWithCount: 'Estudiantes · selección: {{count, number}}',
  searchAllClasses: 'Buscar en todas las clases',
  classTabs: 'Clases',
  noMatches: 'Ningún estudiante coincide. Revisa el nombre o prueba con su ID.',
  moreMatches: 'Hay más coincidencias. Sigue escribiendo para acotar la lista.',
  new: 'Nuevo estudiante',
  noneToPick: 'Aquí aún no hay estudiantes.',
};
