import type {
  AuthSession,
  Catalogue,
  ContributionPage,
  FavouriteList,
  LatestActivity,
  LoginRequest,
  PositionRequest,
  RegisterRequest,
  ReportRequest,
  ReportResult,
  RouteActivity,
  Trip,
  TripRequest,
  User,
} from '../../models/api';
import type { StoreName } from '../../models/billing';
import type { PushToken } from '../../models/push';
import { createRequestSender, type HttpOptions } from './http';

const CATALOGUE_TIMEOUT_MS = 60_000;

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(options: HttpOptions) {
  const send = createRequestSender(options);
  const post = <Body = void>(url: string, data?: object) =>
    send<Body>({ method: 'POST', url, data });
  const getFavouriteUrl = (routeId: string) => `/favourites/${encodeURIComponent(routeId)}`;

  return {
    /** Never rejects: the outcome goes to `onReachabilityChange`. */
    probeHealth: () => send({ url: '/health' }).catch(() => undefined),
    getCatalogue: (since: string) =>
      send<Catalogue>({ url: '/catalogue', params: { since }, timeout: CATALOGUE_TIMEOUT_MS }),

    register: (request: RegisterRequest) => post<AuthSession>('/auth/register', request),
    logIn: (request: LoginRequest) => post<AuthSession>('/auth/login', request),
    logOut: () => post('/auth/logout'),
    createNonce: () => post<{ nonce: string }>('/auth/nonce'),
    logInWithGoogle: (idToken: string) => post<AuthSession>('/auth/google', { idToken }),

    getRouteActivity: (routeId: string) =>
      send<RouteActivity>({ url: '/reports', params: { routeId } }),
    getLatestActivity: () => send<LatestActivity>({ url: '/reports/latest' }),
    createReport: (request: ReportRequest) => post<ReportResult>('/reports', request),

    startTrip: (request: TripRequest) => post<Trip>('/trips', request),
    getTrip: (tripId: string) => send<Trip>({ url: `/trips/${tripId}` }),
    sendTripPosition: (tripId: string, request: PositionRequest) =>
      post<Trip>(`/trips/${tripId}/positions`, request),
    /** Resolves to undefined while the trip is active, which saves the body of each response. */
    sendTripPositionMinimal: async (tripId: string, data: PositionRequest) =>
      (await send<Trip | ''>({
        method: 'POST',
        url: `/trips/${tripId}/positions`,
        headers: { Prefer: 'return=minimal' },
        data,
      })) || undefined,
    stopTrip: (tripId: string, elapsedSeconds?: number) =>
      post<Trip>(`/trips/${tripId}/stop`, { elapsedSeconds }),

    getFavourites: () => send<FavouriteList>({ url: '/favourites' }),
    addFavourite: (routeId: string) => send({ method: 'PUT', url: getFavouriteUrl(routeId) }),
    removeFavourite: (routeId: string) => send({ method: 'DELETE', url: getFavouriteUrl(routeId) }),

    getUser: () => send<User>({ url: '/me' }),
    updateDisplayName: (displayName: string) =>
      send<User>({ method: 'PATCH', url: '/me', data: { displayName } }),
    getContributions: (cursor: string | null) =>
      send<ContributionPage>({ url: '/me/contributions', params: { cursor } }),
    requestDeletion: () => post('/me/deletion'),
    submitPurchase: (request: { store: StoreName; receipt: string }) => post('/purchases', request),
    registerPushToken: (data: PushToken) => send({ method: 'PUT', url: '/me/push-token', data }),
  };
}
