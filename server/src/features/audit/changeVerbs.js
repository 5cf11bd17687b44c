/** The verb that opens an audit description, for each change to a record. */
export const CHANGE_VERBS = {
  created: {en: 'Added', es: 'Añadió'},
  updated: {en: 'Changed', es: 'Modificó'},
  archived: {en: 'Archived', es: 'Archivó'},
  restored: {en: 'Restored', es: 'Restauró'},
  deleted: {en: 'Deleted', es: 'Eliminó'},
};
