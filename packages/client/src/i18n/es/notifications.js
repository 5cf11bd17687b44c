export const notifications = {
  markAllRead: 'Marcar todo como leído',
  unread: 'Nueva',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  allRead: 'Estás al día',
  emptyTitle: 'Aún no hay notificaciones',
  emptyMessage: 'Aquí aparecerán aprobaciones, decisiones y llegadas.',
  permission: {
    undetermined: 'Recibe un aviso en cuanto algo te necesite.',
    denied: 'Los avisos de Portico están desactivados en los ajustes del dispositivo.',
    deniedInBrowser:
      'Este navegador bloquea los avisos de Portico. Permítelos en los ajustes del sitio, junto a la barra de direcciones.',
    allow: 'Activar avisos',
  },
};
