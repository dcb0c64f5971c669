import type { trials as english } from '../en/trials';

export const trials: typeof english = {
  record: 'Registrar intentos',
  recordFor: 'Registrar intentos: {{name}}, {{goal}}',
  title: 'Intentos',
  tally_one: '{{metCount, number}} de {{count, number}} logrado',
  tally_other: '{{metCount, number}} de {{count, number}} logrados',
  ready: 'Todo listo',
  goalMet: 'Objetivo logrado',
  resultFor: '{{result}}: {{name}}, {{goal}}',
  promptLevel: 'Nivel de ayuda',
  promptLevels: {
    independent: 'Sin ayuda',
    verbal: 'Verbal',
    gesture: 'Gestual',
    model: 'Modelado',
    physical: 'Física',
  },
  promptLevelFor: 'Nivel de ayuda para {{name}}, {{goal}}: {{level}}',
  undo: 'Deshacer el último intento',
  addNote: 'Añadir observación',
  editNote: 'Editar observación',
  unsaved_one: 'No se ha guardado {{count, number}} intento',
  unsaved_other: 'No se han guardado {{count, number}} intentos',
  start: 'Empezar',
  trialNumber: 'Intento {{number, number}}',
  result: 'Resultado',
  deleteTrial: 'Eliminar intento',
  deleteAll: 'Eliminar estos intentos',
  deleteTitle_one: '¿Eliminar este intento?',
  deleteTitle_other: '¿Eliminar {{count, number}} intentos?',
  deleteMessage:
    'Cambia el progreso del objetivo. Puedes deshacerlo en la Papelera durante 30 días.',
  deleteLastMessage:
    'Cambia el progreso del objetivo. Puedes deshacerlo en la Papelera durante 30 días. La observación pasa a tu Bandeja.',
  deleted_one: 'Intento eliminado',
  deleted_other: '{{count, number}} intentos eliminados',
  noteShared:
    'Los {{count, number}} estudiantes de este grupo comparten la observación y la fecha.',
  leave: 'Salir',
  leaveMessage: 'Si sales ahora, se perderá lo que no se ha guardado.',
  accuracy: 'Aciertos',
  chartSummary_one: 'Aciertos y nivel de ayuda. {{days}}.',
  chartSummary_other:
    'Aciertos y nivel de ayuda en {{count, number}} días: del {{first}} el {{firstDate}} al {{last}} el {{lastDate}}. Últimos días: {{days}}.',
};
