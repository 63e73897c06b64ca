export const report = {
  type: { saw_pass: 'I saw it pass', boarded: 'I boarded' },
  nearStop: 'By {{stop}}',
  directionQuestion: 'Where is it heading?',
  crowdingQuestion: 'How full is it? (optional)',
  privacy: 'Your name never appears on the map.',
  send: 'Send report',
  pointsPreview: '+{{points}} pts',
  dailyCap: "{{points}}: you've reached today's limit. Your report is still on the map.",
  offRoute: 'You seem to be off this route. You can report within {{distance}} m of it.',
  wrongDirection: 'Here the route runs only in the other direction.',
  sendOpposite: 'Send towards {{headsign}}',
  rateLimited: 'You just reported this route. Wait {{time}} to send another.',
  locationDenied: 'We need your location to put the report on the map.',
  locationImprecise:
    "Your location isn't precise enough. Turn on precise location or move into the open.",
  locationUnavailable: "We couldn't find your location. Check that GPS is on and try again.",
};
