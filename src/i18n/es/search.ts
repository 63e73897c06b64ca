export const search = {
  list: 'Resultados de la búsqueda',
  label: 'Buscar ruta',
  placeholder: 'Número o nombre',
  clear: 'Borrar búsqueda',
  section: {
    recent: 'Recientes',
    all: 'Todas las rutas',
    results_one: '{{count}} ruta',
    results_other: '{{count}} rutas',
  },
  noResults: 'No encontramos “{{query}}”',
  noResultsHint:
    'Escribe el número o una palabra del letrero de la ruta. Para llegar a un lugar, usa Planear.',
  noResultsInMode: 'Sin resultados en {{mode}}',
  otherModes_one: 'Hay {{count}} ruta en otro tipo de transporte.',
  otherModes_other: 'Hay {{count}} rutas en otros tipos de transporte.',
  showAllModes: 'Buscar en todas',
  showAllRoutes: 'Ver todas las rutas',
};
