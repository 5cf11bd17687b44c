export const mobile = {
  clearSearch: 'Clear search',
  clearSelection: 'Clear selection',
  goBack: 'Go back',
  version: 'Portico {{version}}',
  server: {
    title: 'Connect to your server',
    message: 'Enter the Portico address of the organisation that you work for or are visiting.',
  },
  permissions: {
    camera: {
      title: 'Allow camera access',
      message: 'Portico needs the camera to check your face. Turn it on in your phone’s settings.',
    },
    location: {
      title: 'Allow location access',
      message:
        'Portico needs your precise location to confirm that you are on site. Turn it on in your phone’s settings.',
    },
    bluetooth: {
      title: 'Allow Bluetooth access',
      message:
        'Portico needs Bluetooth to read the thermometer. Turn it on in this device’s settings.',
    },
  },
};
