export const activities = {
  title: 'Actividad',
  subtitle: 'Lo que has hecho, con su hora y lugar',
  add: 'Añadir actividad',
  emptyTitle: 'Aún no hay actividades',
  emptyMessage: 'Anota lo que haces en la sede. Cada entrada lleva la hora y el lugar.',
  recordedOffline: 'Registrada sin conexión',
  stamped: 'Hora',
  received: 'Recibida',
  location: 'Ubicación',
  photoOf: 'Foto de {{title}}',
  form: {
    title: 'Título',
    titlePlaceholder: '¿Qué has hecho?',
    note: 'Nota',
    photo: 'Foto',
    photoHint: 'Opcional. Se eliminan los datos ocultos, como el lugar donde se hizo.',
    takePhoto: 'Hacer foto',
    choosePhoto: 'Elegir foto',
    chosenPhoto: 'La foto que has elegido',
    removePhoto: 'Quitar foto',
    stampNotice:
      'Al guardar se añaden la hora y tu ubicación. Tienes que estar en una de tus sedes.',
    submit: 'Guardar actividad',
    wasSaved: 'Actividad guardada',
  },
  errors: {
    PHOTO_ACCESS_DENIED:
      'Portico no puede abrir tu cámara o tus fotos. Permite el acceso en los ajustes.',
  },
};
