export const mobile = {
  clearSearch: 'Borrar búsqueda',
  clearSelection: 'Quitar selección',
  goBack: 'Volver',
  version: 'Portico {{version}}',
  server: {
    title: 'Conecta con tu servidor',
    message:
      'Escribe la dirección de Portico de la organización en la que trabajas o que vas a visitar.',
  },
  permissions: {
    camera: {
      title: 'Permite el acceso a la cámara',
      message:
        'Portico necesita la cámara para verificar tu rostro. Actívala en los ajustes del teléfono.',
    },
    location: {
      title: 'Permite el acceso a la ubicación',
      message:
        'Portico necesita tu ubicación exacta para confirmar que estás en la sede. Actívala en los ajustes del teléfono.',
    },
    bluetooth: {
      title: 'Permite el acceso a Bluetooth',
      message:
        'Portico necesita Bluetooth para leer el termómetro. Actívalo en los ajustes de este dispositivo.',
    },
  },
};
