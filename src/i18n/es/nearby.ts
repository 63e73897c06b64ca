export const nearby = {
  list: 'Rutas cercanas',
  summary_one: '{{count}} ruta a menos de {{radius}} m',
  summary_other: '{{count}} rutas a menos de {{radius}} m',
  widen: 'Ampliar a {{radius}} m',
  narrow: 'Volver a {{radius}} m',
  locating: 'Buscando tu ubicación…',
  undetermined: {
    title: 'Descubre qué rutas pasan cerca',
    message: 'Tu ubicación se queda en tu teléfono mientras buscas rutas.',
    action: 'Usar mi ubicación',
  },
  denied: {
    title: 'No tenemos permiso de ubicación',
    message: 'Actívalo en los ajustes para ver las rutas que pasan cerca de ti.',
  },
  unavailable: {
    title: 'No encontramos tu ubicación',
    message: 'Revisa que la ubicación del teléfono esté encendida, o sal a un lugar abierto.',
  },
  imprecise: 'Tu ubicación es aproximada, así que las distancias pueden fallar.',
  outside: {
    title: 'Estás fuera de Monterrey',
    message:
      'Ahí Viene cubre Monterrey y su área metropolitana. Desde aquí puedes buscar cualquier ruta.',
  },
  noRoutes: 'No pasan rutas a menos de {{radius}} m',
  nearestStop: 'La parada más cercana es {{stop}}, a {{distance}} en línea recta.',
  noRoutesInMode: 'Sin {{mode}} a menos de {{radius}} m',
  otherModes: 'Sí pasan rutas de otro tipo de transporte.',
  showAllModes: 'Ver todas',
  searchRoute: 'Buscar una ruta',
};
