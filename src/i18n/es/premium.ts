export const premium = {
  name: 'Premium',
  title: 'Solo tú y tu ruta',
  subtitle: 'Más mapa y cero anuncios.',
  activeTitle: 'Ya eres Premium',
  renewsOn: 'Se renueva el {{date, datetime(day: numeric; month: long)}}.',
  endsOn: 'Lo tienes hasta el {{date, datetime(day: numeric; month: long)}}.',
  benefits: {
    noAds: { title: 'Sin anuncios', description: 'Todo el espacio es para el mapa.' },
    badge: { title: 'Insignia Premium', description: 'En tu perfil y en tus viajes en vivo.' },
    support: { title: 'Apoyas a la comunidad', description: 'El mapa sigue gratis para todos.' },
  },
  plan: { title: 'Plan mensual', detail: 'Cancela cuando quieras', period: 'al mes' },
  subscribe: 'Suscribirme',
  signInToSubscribe: 'Inicia sesión para suscribirte',
  restore: 'Restaurar compras',
  manage: 'Administrar suscripción',
  checkAgain: 'Revisar de nuevo',
  store: { app_store: 'App Store', google_play: 'Google Play' },
  renewalTerms:
    'Se cobra a tu cuenta de {{store}} y se renueva cada mes, salvo que canceles ahí al menos 24 horas antes.',
  termsOfUse: 'Términos de uso',
  refused: 'El pago fue rechazado',
  status: {
    refused: 'La tienda no completó el cobro. Prueba con otra forma de pago.',
    cancelled: 'Compra cancelada, sin ningún cargo.',
    none: 'No encontramos una suscripción activa en tu cuenta de la tienda.',
    pending: 'Tu pago está pendiente. Premium se activará en cuanto la tienda lo confirme.',
    unverified:
      'Tu pago está a salvo, pero aún no podemos activar Premium. Lo seguimos intentando; no pagues de nuevo.',
    offline: 'Sin conexión. Conéctate para suscribirte.',
    unavailable: 'La tienda no está disponible. Revisa que tengas tu sesión iniciada en ella.',
    other_account:
      'Esta suscripción es de otra cuenta de Ahí Viene. Inicia sesión con esa cuenta para usarla.',
    invalid: 'No pudimos validar la compra. Si hubo un cargo, pide el reembolso en la tienda.',
  },
  pastDue:
    'No se pudo cobrar tu suscripción. Conservas Premium hasta el {{date, datetime(day: numeric; month: long)}}.',
  pastDueEnded: 'No se pudo cobrar tu suscripción. Premium vuelve en cuanto se complete el pago.',
  updatePayment: 'Actualizar forma de pago',
  removeAds: 'Quitar anuncios',
  bannerMessage: 'Apoya el mapa',
};
