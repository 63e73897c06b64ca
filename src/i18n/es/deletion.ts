export const deletion = {
  title: 'Eliminar mis datos',
  heading: 'Esto es lo que va a pasar',
  stages: {
    now: {
      title: 'De inmediato',
      description:
        'Tu cuenta se desactiva en todos tus teléfonos. Tus reportes y viajes se borran y salen del mapa.',
    },
    later: {
      title: 'En máximo {{days}} días',
      description:
        'Borramos tus puntos, historial y favoritos, y la cuenta con tu nombre y correo.',
    },
    final: {
      title: 'No se puede deshacer',
      description: 'Podrás seguir viendo el mapa y planeando viajes sin cuenta.',
    },
  },
  billing: 'Si tienes Premium, el cobro continúa hasta que lo canceles en {{store}}.',
  continue: 'Eliminar mi cuenta',
  confirmTitle: '¿Eliminar tu cuenta?',
  confirmMessage: 'Vas a eliminar {{account}} con todos sus datos. No podrás recuperarla.',
  confirm: 'Sí, eliminar para siempre',
  keep: 'Conservar mi cuenta',
  failed:
    'No pudimos eliminar tu cuenta y tu sesión sigue abierta. Revisa tu conexión e intenta de nuevo.',
  done: 'Cuenta desactivada. Borraremos tus datos en máximo {{days}} días.',
  privacyNotice: 'Aviso de privacidad',
};
