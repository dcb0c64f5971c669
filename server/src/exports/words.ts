const english = {
  title: 'Your classes and students',
  students: 'Students',
  withoutClass: 'In no class',
  archived: 'Archived',
  modules: 'Modules',
  activities: 'Activities',
  announcements: 'Announcements',
  inbox: 'Inbox',
  inboxLink: 'Evidence that is not filed',
  itemCount: 'Items',
  openFile: 'Open the file',
  notUploaded: 'This file had not reached the server.',
  date: 'Date',
  trialsMet: 'Trials met',
  promptLevel: 'Prompt level',
};

const spanish: typeof english = {
  title: 'Tus clases y estudiantes',
  students: 'Estudiantes',
  withoutClass: 'Sin clase',
  archived: 'Archivada',
  modules: 'Módulos',
  activities: 'Actividades',
  announcements: 'Avisos',
  inbox: 'Bandeja',
  inboxLink: 'Evidencias sin asignar',
  itemCount: 'Elementos',
  openFile: 'Abrir el archivo',
  notUploaded: 'Este archivo no había llegado al servidor.',
  date: 'Fecha',
  trialsMet: 'Intentos logrados',
  promptLevel: 'Nivel de ayuda',
};

export const archiveWords = { en: english, es: spanish };
