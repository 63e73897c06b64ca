import { readFileSync } from 'node:fs';
import path from 'node:path';

import { GENERATED_ASSETS_DIRECTORY, resolveCityDirectory } from '../../scripts/paths';
import type { LatLon } from '../../src/models/geo';
import { createCatalogueIndex } from '../../src/services/catalogue/catalogueIndex';
import { findNearbyRoutes } from '../../src/services/nearby/findNearbyRoutes';
import { findCandidates, listRoutes } from '../../src/services/planner/findCandidates';

interface PlanCase {
  origin: LatLon;
  destination: LatLon;
  validRouteSequences: string[][];
  nearbyDistancesM: Record<string, number>;
}

const readJson = (...segments: string[]) =>
  JSON.parse(readFileSync(path.join(...segments), 'utf8'));

const index = createCatalogueIndex(readJson(GENERATED_ASSETS_DIRECTORY, 'catalogue.json'));
const planCases: PlanCase[] = readJson(resolveCityDirectory(), 'plan_cases.json');

describe.each(planCases)('plan case $#', (planCase) => {
  test('the candidates are exactly the valid route sequences', () => {
    const candidates = findCandidates(index.network, planCase.origin, planCase.destination, 1);
    const sequences = candidates.map((candidate) => listRoutes(candidate).map(({ id }) => id));

    expect(sequences.sort()).toEqual([...planCase.validRouteSequences].sort());
  });

  test('Nearby has the same routes, with distances within 1% or 2 m', () => {
    const nearbyRoutes = findNearbyRoutes(index, planCase.origin);

    expect(nearbyRoutes.map(({ route }) => route.id).sort()).toEqual(
      Object.keys(planCase.nearbyDistancesM).sort(),
    );
    for (const { route, distanceM } of nearbyRoutes) {
      const expectedM = planCase.nearbyDistancesM[route.id];
      expect(Math.abs(distanceM - expectedM)).toBeLessThanOrEqual(Math.max(2, expectedM / 100));
    }
  });
});
