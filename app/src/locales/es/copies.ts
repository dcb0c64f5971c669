import type { copies as english } from '../en/copies';

export const copies: typeof english = {
  copyToClasses: 'Copiar a otras clases',
  activities: {
    submit: 'Copiar actividad',
    hint: 'Cada clase recibe su propia copia, sin notas, evidencias ni una fecha de entrega pasada.',
    hasSameTitle: 'Ya tiene una actividad con este título',
  },
  modules: {
    submit: 'Copiar módulo',
    hint: 'Cada clase recibe el módulo y sus actividades, sin notas, evidencias ni fechas de entrega pasadas.',
    hasSameTitle:
      'Ya tiene este módulo. Solo recibe las actividades que le faltan',
  },
  alsoAddTo: 'Añadir también a',
  alsoPostTo: 'Publicar también en',
  alsoPostHint: 'Cada clase recibe su propia copia, que se edita por separado.',
  alsoRollOver: 'Pasar también',
  alsoRollOverHint:
    'Cada una conserva su nombre, sus módulos y sus actividades. Se omiten las que ya están en el periodo nuevo.',
  noOtherClass: 'Ninguna otra clase',
  otherClassCount: 'Otras {{count, number}} clases',
  partlySaved: 'Se ha guardado, excepto para {{names}}. {{reason}}',
  noneSelected: 'Elige al menos una clase',
  allClasses: 'Todas las clases',
  copied_one: 'Se ha copiado a {{count, number}} clase',
  copied_other: 'Se ha copiado a {{count, number}} clases',
  noClassesTitle: 'No hay otras clases',
  noClassesMessage: 'Crea otra clase y vuelve para hacer la copia.',
  rollOver: 'Pasar a un periodo nuevo',
  newTerm: 'Periodo nuevo',
  previousTerm: 'Hasta ahora: {{term}}',
  keepStudents: 'Mantener a los estudiantes',
  keepStudentsHint: 'Desactívalo si es un grupo nuevo',
  archivePrevious_one: 'Archivar la clase anterior',
  archivePrevious_other: 'Archivar las {{count, number}} clases anteriores',
  archivePreviousHint: 'Una clase archivada conserva sus registros',
  rolloverContent: 'Se copian {{modules}} y {{activities}}',
  rolloverHint:
    'Las notas, las evidencias, los avisos y las fechas de entrega pasadas se quedan en la clase anterior.',
  startTerm: 'Empezar periodo',
  rolledOver_one: 'Periodo nuevo listo para {{name}}',
  rolledOver_other: 'Periodo nuevo listo para {{count, number}} clases',
};
