export const search = {
  list: 'Search results',
  label: 'Search routes',
  placeholder: 'Number or name',
  clear: 'Clear search',
  section: {
    recent: 'Recent',
    all: 'All routes',
    results_one: '{{count}} route',
    results_other: '{{count}} routes',
  },
  noResults: 'Nothing found for “{{query}}”',
  noResultsHint: "Type the number or a word from the route's sign. To get to a place, use Plan.",
  noResultsInMode: 'No results in {{mode}}',
  otherModes_one: '{{count}} route matches in another type of transport.',
  otherModes_other: '{{count}} routes match in other types of transport.',
  showAllModes: 'Search all types',
  showAllRoutes: 'See all routes',
};
