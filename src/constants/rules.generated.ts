// Generated from server/openapi.json by `npm run build:api`. Do not edit.

export const RULES = {
  reportLifetimeSeconds: 600,
  markerFadeSeconds: 300,
  reportMaxDistanceM: 150,
  reportIntervalSeconds: 120,
  sawPassPoints: 5,
  boardedPoints: 10,
  tripMaxPoints: 60,
  tripMaxSeconds: 10800,
  tripMaxDistanceM: 300,
  tripOffRouteSeconds: 180,
  positionIntervalSeconds: 15,
  positionMaxAgeSeconds: 60,
  dailyPointsCap: 300,
  displayNameMinLength: 2,
  displayNameMaxLength: 30,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  deletionDays: 30,
  premiumGraceDays: 3,
} as const;
