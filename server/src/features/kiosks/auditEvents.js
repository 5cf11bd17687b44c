const VERBS = {
  created: {en: 'Added the kiosk', es: 'Añadió el quiosco'},
  updated: {en: 'Changed the kiosk', es: 'Modificó el quiosco'},
  code_issued: {
    en: 'Issued a pairing code for the kiosk',
    es: 'Generó un código de vinculación para el quiosco',
  },
  paired: {en: 'Paired a device as the kiosk', es: 'Vinculó un dispositivo como el quiosco'},
  unpaired: {en: 'Left kiosk mode on', es: 'Salió del modo quiosco en'},
  revoked: {en: 'Revoked the kiosk', es: 'Revocó el quiosco'},
  removed: {en: 'Removed the kiosk', es: 'Eliminó el quiosco'},
};
const CAMERA_NAMES = {
  phone: {en: 'tablet or phone camera', es: 'cámara de tableta o teléfono'},
  webcam: {en: 'webcam', es: 'cámara web'},
};

export function buildKioskChangeEvent(change, {orgId, name, siteName, cameraType}) {
  return {
    orgId,
    action: `kiosk.${change}`,
    descriptions: {
      en: `${VERBS[change].en} ${name} (${siteName}, ${CAMERA_NAMES[cameraType].en})`,
      es: `${VERBS[change].es} ${name} (${siteName}, ${CAMERA_NAMES[cameraType].es})`,
    },
  };
}
