import { auth } from './auth';
import { common } from './common';
import { deletion } from './deletion';
import { favourites } from './favourites';
import { google } from './google';
import { map } from './map';
import { nearby } from './nearby';
import { plan } from './plan';
import { premium } from './premium';
import { profile } from './profile';
import { report } from './report';
import { routeDetail } from './routeDetail';
import { search } from './search';
import { transitMap } from './transitMap';
import { trip } from './trip';

export const es = {
  auth,
  common,
  deletion,
  favourites,
  google,
  map,
  nearby,
  plan,
  premium,
  profile,
  report,
  routeDetail,
  search,
  transitMap,
  trip,
};
