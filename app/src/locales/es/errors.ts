import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  noConnection: 'Sin conexión',
  wrongCredentials: 'Correo o contraseña incorrectos',
  accountDisabled:
    'Tu centro ha desactivado esta cuenta. Consulta a quien administra Noticebook.',
  serverFailed:
    'El servidor del centro no ha respondido bien. Si esta wifi tiene una página de acceso, ábrela primero.',
  throttled: 'Demasiados intentos. Espera un poco y vuelve a intentarlo.',
  signedOut: 'Vuelve a iniciar sesión.',
  storageFull:
    'No se ha podido guardar en el dispositivo. Libera espacio y vuelve a intentarlo.',
  tooLarge: 'Es demasiado para guardarlo de una vez. Guárdalo por partes.',
  unexpected: 'Algo ha salido mal. Vuelve a intentarlo.',
  deleteConflict:
    'Se añadieron evidencias o notas después de tu confirmación, así que no se ha eliminado nada.',
  deletedReferences: {
    studentId: 'Se ha eliminado a un estudiante de este cambio.',
    classId: 'La clase se ha eliminado.',
    activityId: 'La actividad se ha eliminado.',
    goalIds: 'Se ha eliminado un objetivo de este cambio.',
    evidenceId: 'La evidencia se ha eliminado.',
    matrixId: 'La rúbrica se ha eliminado.',
    moduleId: 'El módulo se ha eliminado.',
  },
  refusals: {
    wrongPassword: 'Esa no es tu contraseña actual',
    wrongCode:
      'Ese código es incorrecto, ya se ha usado o ha caducado. Revísalo o pide otro.',
    mailUnavailable: 'El servidor de tu centro no envía correos.',
    invalid: 'Hay algo en este cambio que no es válido.',
    required: 'Falta un dato necesario.',
    immutableField: 'Esto no se puede cambiar una vez guardado.',
    notFound: 'Este cambio es de algo que se ha eliminado.',
    alreadyExists: 'Esto ya se ha guardado.',
    conflict: 'Esto se ha cambiado mientras tanto en otro dispositivo.',
    erased: 'Esto pertenece a un estudiante que se ha eliminado.',
    photosNotAllowed: 'No se pueden asignar fotos ni vídeos a {{names}}.',
    classNotArchived: 'Archiva la clase antes de eliminarla.',
    classMismatch: 'Fuera de la clase de esta actividad: {{names}}.',
    moduleMismatch: 'Ese módulo pertenece a otra clase.',
    goalMismatch: 'Ese objetivo es de otro estudiante.',
    notAssignment: 'Solo las tareas admiten entregas.',
    activityHasSubmissions:
      'Tiene entregas, así que debe seguir siendo una tarea.',
    matrixRequired: 'Elige una rúbrica para valorar.',
    matrixInUse:
      'Ya hay trabajos valorados con esta rúbrica, así que no se puede cambiar.',
    unknownRating: 'La rúbrica ha cambiado. Vuelve a valorarlo.',
    scoreOutOfRange: 'La nota debe estar entre 0 y {{limit, number}}',
    maximumBelowScore:
      'Ya hay notas superiores a {{limit, number}} para: {{names}}.',
  },
  fields: {
    required: 'Rellena este campo',
    invalid: 'Revisa este valor',
    invalidCharacter:
      'Contiene un carácter que no se puede guardar. Prueba a escribirlo en vez de pegarlo.',
    invalidNumber: 'Escribe un número, como 7 o {{example, number}}',
    tooManyDecimals: 'Usa dos decimales como máximo',
    notInteger: 'Escribe un número entero',
    dateOutOfRange: 'Revisa el año',
    nameRequired: 'Escribe un nombre o un apellido',
    invalidEmail: 'Escribe un correo, como nombre@centro.org',
    tooShort: 'Usa al menos {{limit, number}} caracteres',
    tooLong: 'Usa {{limit, number}} caracteres como máximo',
    tooSmall: 'Escribe {{limit, number}} o más',
    tooBig: 'Escribe {{limit, number}} o menos',
    tooFew: 'Elige al menos {{limit, number}}',
    tooMany: 'Elige {{limit, number}} como máximo',
  },
};
