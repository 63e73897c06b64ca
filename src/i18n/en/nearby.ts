export const nearby = {
  list: 'Nearby routes',
  summary_one: '{{count}} route within {{radius}} m',
  summary_other: '{{count}} routes within {{radius}} m',
  widen: 'Widen to {{radius}} m',
  narrow: 'Back to {{radius}} m',
  locating: 'Finding your location…',
  undetermined: {
    title: 'See which routes pass near you',
    message: 'Your location stays on your phone while you look for routes.',
    action: 'Use my location',
  },
  denied: {
    title: 'Location permission is off',
    message: 'Turn it on in settings to see the routes that pass near you.',
  },
  unavailable: {
    title: "Couldn't find your location",
    message: "Check that your phone's location is on, or move into the open.",
  },
  imprecise: 'Your location is approximate, so distances may be off.',
  outside: {
    title: 'You are outside Monterrey',
    message:
      'Ahí Viene covers Monterrey and its metropolitan area. You can still look up any route.',
  },
  noRoutes: 'No routes within {{radius}} m',
  nearestStop: 'The nearest stop is {{stop}}, {{distance}} away in a straight line.',
  noRoutesInMode: 'No {{mode}} within {{radius}} m',
  otherModes: 'Other types of transport do pass here.',
  showAllModes: 'Show all',
  searchRoute: 'Search for a route',
};
