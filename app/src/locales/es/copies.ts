import type { copies as english } from '../en/copies';

export const copies: typeof english = {
  copyActivity: 'Copiar a otras clases',
  copy: 'Copiar actividad',
  copyHint:
    'Cada copia tiene la misma descripción, puntos y rúbrica, y la fecha de entrega si aún no ha pasado. Las notas y las evidencias no se copian.',
  hasSameTitle: 'Ya tiene una actividad con este título',
  copied_one: 'Copiada a {{count, number}} clase',
  copied_other: 'Copiada a {{count, number}} clases',
  noClassesTitle: 'No hay otras clases',
  noClassesMessage: 'Crea otra clase para copiar allí esta actividad.',
  rollOver: 'Pasar a un periodo nuevo',
  newTerm: 'Periodo nuevo',
  previousTerm: 'Hasta ahora: {{term}}',
  keepStudents_one: 'Incluir a su estudiante',
  keepStudents_other: 'Incluir a sus {{count, number}} estudiantes',
  keepStudentsHint: 'Desactívalo si es un grupo nuevo',
  archivePrevious: 'Archivar la clase anterior',
  archivePreviousHint: 'Sale de Inicio y conserva sus registros',
  rolloverContent: 'Se copian {{modules}} y {{activities}}',
  rolloverHint:
    'Las notas, las evidencias, los avisos y las fechas de entrega pasadas se quedan en la clase anterior.',
  startTerm: 'Empezar periodo',
  rolledOver: 'Periodo nuevo listo para {{name}}',
};
