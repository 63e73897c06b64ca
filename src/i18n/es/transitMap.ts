export const transitMap = {
  title: 'Mapa de la ciudad',
  loading: 'Cargando el mapa',
  failedTitle: 'No se pudo mostrar el mapa',
  failedMessage: 'Las rutas y los reportes siguen funcionando.',
};
