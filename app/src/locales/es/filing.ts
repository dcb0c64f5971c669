import type { filing as english } from '../en/filing';

export const filing: typeof english = {
  title: 'Asignar evidencia',
  caption: 'Descripción',
  noStudents: 'Toca al menos un estudiante',
  filed_one: 'Asignada a {{name}}',
  filed_other: 'Asignada a {{count, number}} estudiantes',
};
