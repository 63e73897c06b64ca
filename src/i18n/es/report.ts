export const report = {
  type: { saw_pass: 'Lo vi pasar', boarded: 'Ya me subí' },
  nearStop: 'Junto a {{stop}}',
  directionQuestion: '¿Hacia dónde va?',
  crowdingQuestion: '¿Qué tan lleno va? (opcional)',
  privacy: 'Tu nombre nunca aparece en el mapa.',
  send: 'Enviar reporte',
  pointsPreview: '+{{points}} pts',
  dailyCap: '{{points}}: ya llegaste al tope de hoy. Tu reporte sí aparece en el mapa.',
  offRoute:
    'Parece que estás fuera de esta ruta. Puedes reportar a menos de {{distance}} m de donde pasa.',
  wrongDirection: 'Por aquí la ruta solo pasa en la otra dirección.',
  sendOpposite: 'Enviar hacia {{headsign}}',
  rateLimited: 'Acabas de reportar esta ruta. Espera {{time}} para enviar otro.',
  locationDenied: 'Necesitamos tu ubicación para poner el reporte en el mapa.',
  locationImprecise:
    'Tu ubicación no es lo bastante precisa. Activa la ubicación precisa o sal a un lugar abierto.',
  locationUnavailable: 'No pudimos ubicarte. Revisa que el GPS esté encendido e intenta de nuevo.',
};
