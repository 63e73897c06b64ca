// Generated from server/openapi.json by `npm run build:api`. Do not edit.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Health */
    get: operations['get_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Route Activity
     * @description Return a route's vehicles and anonymous reports. Errors: 404 `route_not_found`.
     */
    get: operations['get_route_activity'];
    put?: never;
    /**
     * Create Report
     * @description Report a vehicle. Resending an `id` returns the first result.
     *
     *     Errors: 404 `route_not_found`; 422 `off_route`, `wrong_direction`, `rate_limited`.
     */
    post: operations['create_report'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/latest': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Latest Activity
     * @description Return the time of the latest observation of each route that has a live one.
     */
    get: operations['get_latest_activity'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Start Trip
     * @description Start sharing a trip. If only the other direction is close, the trip takes that one.
     *
     *     Errors: 404 `route_not_found`; 409 `trip_already_active`; 422 `off_route`.
     */
    post: operations['start_trip'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Trip
     * @description Return one of the rider's trips, until a day after its end. Errors: 404 `trip_not_found`.
     */
    get: operations['get_trip'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/{id}/positions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Add Position
     * @description Send a position, and get the trip in its present state. Errors: 404 `trip_not_found`.
     */
    post: operations['add_position'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/{id}/stop': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Stop Trip
     * @description End a trip and credit its points. Repeating the call has no effect.
     */
    post: operations['stop_trip'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/register': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Register User
     * @description Create a password account. Errors: 409 `email_taken`.
     */
    post: operations['register_user'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Log In User
     * @description Open a session. Errors: 401 `invalid_credentials`, 403 `account_disabled`.
     */
    post: operations['log_in_user'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Log Out User
     * @description Revoke the bearer token. Repeating the call has no effect.
     */
    post: operations['log_out_user'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Me */
    get: operations['get_me'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Me */
    patch: operations['update_me'];
    trace?: never;
  };
  '/me/contributions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Contributions
     * @description List the rider's contributions, newest first. `cursor` is a previous `nextCursor`.
     */
    get: operations['list_contributions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/favourites': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Favourites
     * @description List the rider's saved routes, oldest first. Retired routes stay in the list.
     */
    get: operations['list_favourites'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/favourites/{routeId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Add Favourite
     * @description Save a route. Repeating the call has no effect. Errors: 404 `route_not_found`.
     */
    put: operations['add_favourite'];
    post?: never;
    /**
     * Remove Favourite
     * @description Remove a saved route. Repeating the call has no effect.
     */
    delete: operations['remove_favourite'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/catalogue': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Catalogue
     * @description Return the sections of the catalogue that differ from revision `since`.
     */
    get: operations['get_catalogue'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/nonce': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create Nonce
     * @description Issue the value that the next Google ID token must carry in its `nonce` claim.
     */
    post: operations['create_nonce'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/google': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Sign In With Google
     * @description Exchange a Google ID token for a session, creating the account at its first sign-in.
     */
    post: operations['sign_in_with_google'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/purchases': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Submit Purchase
     * @description Verify a receipt with its store and update the caller's entitlement. Idempotent.
     */
    post: operations['submit_purchase'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/store-notifications/{store}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Receive Store Notification
     * @description Receive a notification in the store's own format, authenticated by the store's signature.
     */
    post: operations['receive_store_notification'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/push-token': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Register Push Token
     * @description Make `token` this session's only push token, taking it from its previous user if any.
     */
    put: operations['register_push_token'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Request Deletion
     * @description Disable the caller's account at once. Maintenance removes the rest of its data.
     */
    post: operations['request_deletion'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/privacy': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Privacy Page */
    get: operations['get_privacy_page'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account-deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Deletion Page */
    get: operations['get_deletion_page'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** AuthSession */
    AuthSession: {
      /** Token */
      token: string;
      user: components['schemas']['User'];
    };
    /**
     * Catalogue
     * @description A section is null when it has not changed since the requested revision.
     */
    Catalogue: {
      /** Revision */
      revision: string;
      network: components['schemas']['Network'] | null;
      /** Fares */
      fares: components['schemas']['Fare'][] | null;
    };
    /** CatalogueSource */
    CatalogueSource: {
      /** Name */
      name: string;
      /** Date */
      date: string | null;
      /** Issample */
      isSample: boolean;
    };
    /** Contribution */
    Contribution: {
      /** Id */
      id: string;
      type: components['schemas']['ContributionType'];
      /** Routeid */
      routeId: string;
      /** Amount */
      amount: number;
      /** Durationseconds */
      durationSeconds: number | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** ContributionPage */
    ContributionPage: {
      /** Items */
      items: components['schemas']['Contribution'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /**
     * ContributionType
     * @enum {string}
     */
    ContributionType: 'saw_pass' | 'boarded' | 'trip';
    /**
     * Crowding
     * @enum {string}
     */
    Crowding: 'low' | 'medium' | 'high';
    /** ErrorBody */
    ErrorBody: {
      /** Code */
      code: string;
      /** Message */
      message: string;
      /** Retryafterseconds */
      retryAfterSeconds: number | null;
    };
    /** Fare */
    Fare: {
      /** Id */
      id: string;
      /**
       * Amountmxn
       * @description Pesos with two decimals, such as "17.00". Null when unknown.
       */
      amountMXN: string | null;
      /**
       * Paymentmethods
       * @description Empty when unknown.
       * @default []
       */
      paymentMethods: components['schemas']['PaymentMethod'][];
      /**
       * Transferfree
       * @default false
       */
      transferFree: boolean;
      /**
       * Transferfreefrom
       * @description The fares after which `transferFree` applies. Empty means any.
       * @default []
       */
      transferFreeFrom: string[];
      /** Transferdiscountpercent */
      transferDiscountPercent: number | null;
      /** Validfrom */
      validFrom: string | null;
    };
    /** Favourite */
    Favourite: {
      /** Routeid */
      routeId: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** FavouriteList */
    FavouriteList: {
      /** Routes */
      routes: components['schemas']['Favourite'][];
    };
    /** FeedReport */
    FeedReport: {
      type: components['schemas']['ReportType'];
      /**
       * Directionid
       * @enum {integer}
       */
      directionId: 0 | 1;
      /** Distancealongm */
      distanceAlongM: number;
      crowding: components['schemas']['Crowding'] | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** GoogleSignInRequest */
    GoogleSignInRequest: {
      /** Idtoken */
      idToken: string;
    };
    /** LatestActivity */
    LatestActivity: {
      /**
       * Servertime
       * Format: date-time
       */
      serverTime: string;
      /** Routes */
      routes: components['schemas']['RouteLatestObservation'][];
    };
    /** LoginRequest */
    LoginRequest: {
      /** Email */
      email: string;
      /** Password */
      password: string;
    };
    /** Network */
    Network: {
      source: components['schemas']['CatalogueSource'];
      /** Stops */
      stops: components['schemas']['Stop'][];
      /** Routes */
      routes: components['schemas']['Route'][];
    };
    /** NonceResult */
    NonceResult: {
      /** Nonce */
      nonce: string;
    };
    /**
     * PaymentMethod
     * @enum {string}
     */
    PaymentMethod: 'cash' | 'card' | 'transit_card' | 'qr';
    /** PositionRequest */
    PositionRequest: {
      /** Lat */
      lat: number;
      /** Lon */
      lon: number;
      /** Ageseconds */
      ageSeconds: number;
      /** Accuracym */
      accuracyM?: number | null;
    };
    /** PurchaseRequest */
    PurchaseRequest: {
      store: components['schemas']['Store'];
      /** Receipt */
      receipt: string;
    };
    /**
     * PushPlatform
     * @enum {string}
     */
    PushPlatform: 'ios' | 'android';
    /** PushTokenRequest */
    PushTokenRequest: {
      /** Token */
      token: string;
      platform: components['schemas']['PushPlatform'];
    };
    /** RegisterRequest */
    RegisterRequest: {
      /** Email */
      email: string;
      /** Password */
      password: string;
      /** Displayname */
      displayName: string;
    };
    /** ReportRequest */
    ReportRequest: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Routeid */
      routeId: string;
      /**
       * Directionid
       * @enum {integer}
       */
      directionId: 0 | 1;
      type: components['schemas']['ReportType'];
      /** Lat */
      lat: number;
      /** Lon */
      lon: number;
      crowding?: components['schemas']['Crowding'] | null;
    };
    /** ReportResult */
    ReportResult: {
      /** Pointsawarded */
      pointsAwarded: number;
    };
    /**
     * ReportType
     * @enum {string}
     */
    ReportType: 'saw_pass' | 'boarded';
    /** Route */
    Route: {
      /** Id */
      id: string;
      /** Code */
      code: string;
      /** Name */
      name: string;
      mode: components['schemas']['TransportMode'];
      /**
       * Color
       * @description #RRGGBB
       */
      color: string | null;
      /** Agencyid */
      agencyId: string;
      /**
       * Fareid
       * @description Null when the fare is unknown.
       */
      fareId: string | null;
      /** Directions */
      directions: components['schemas']['RouteDirection'][];
    };
    /** RouteActivity */
    RouteActivity: {
      /**
       * Servertime
       * Format: date-time
       */
      serverTime: string;
      /** Vehicles */
      vehicles: components['schemas']['Vehicle'][];
      /** Reports */
      reports: components['schemas']['FeedReport'][];
    };
    /** RouteDirection */
    RouteDirection: {
      /**
       * Directionid
       * @enum {integer}
       */
      directionId: 0 | 1;
      /** Headsign */
      headsign: string;
      /**
       * Polyline
       * @description Encoded polyline with precision 5.
       */
      polyline: string;
      /** Stopids */
      stopIds: string[];
      /**
       * Stopdistancesm
       * @description Each stop's distance along the polyline.
       */
      stopDistancesM: number[];
    };
    /** RouteLatestObservation */
    RouteLatestObservation: {
      /** Routeid */
      routeId: string;
      /**
       * Observedat
       * Format: date-time
       */
      observedAt: string;
    };
    /** Stop */
    Stop: {
      /** Id */
      id: string;
      /** Name */
      name: string;
      /** Lat */
      lat: number;
      /** Lon */
      lon: number;
    };
    /**
     * Store
     * @enum {string}
     */
    Store: 'app_store' | 'google_play';
    /**
     * SubscriptionStatus
     * @enum {string}
     */
    SubscriptionStatus: 'active' | 'past_due' | 'canceled';
    /**
     * TransportMode
     * @enum {string}
     */
    TransportMode: 'bus' | 'transmetro' | 'metro';
    /** Trip */
    Trip: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Routeid */
      routeId: string;
      /**
       * Directionid
       * @enum {integer}
       */
      directionId: 0 | 1;
      state: components['schemas']['TripState'];
      /**
       * Startedat
       * Format: date-time
       */
      startedAt: string;
      /** Elapsedseconds */
      elapsedSeconds: number;
      /** Endedat */
      endedAt: string | null;
      endReason: components['schemas']['TripEndReason'] | null;
      /** Isoffroute */
      isOffRoute: boolean;
      /**
       * Pointsearned
       * @description Points so far while active, then the credited amount
       */
      pointsEarned: number;
      /**
       * Vehicleid
       * @description The id of the vehicle that shows this trip
       */
      vehicleId: string;
    };
    /**
     * TripEndReason
     * @enum {string}
     */
    TripEndReason: 'stopped' | 'time_limit' | 'off_route';
    /** TripStartRequest */
    TripStartRequest: {
      /** Routeid */
      routeId: string;
      /**
       * Directionid
       * @enum {integer}
       */
      directionId: 0 | 1;
      /** Lat */
      lat: number;
      /** Lon */
      lon: number;
    };
    /**
     * TripState
     * @enum {string}
     */
    TripState: 'active' | 'ended' | 'expired';
    /** TripStopRequest */
    TripStopRequest: {
      /**
       * Elapsedseconds
       * @description The trip's duration when Stop was tapped without a connection
       */
      elapsedSeconds?: number | null;
    };
    /** User */
    User: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Email */
      email: string | null;
      /** Displayname */
      displayName: string;
      /** Points */
      points: number;
      /** Level */
      level: number;
      /** Levelstartpoints */
      levelStartPoints: number;
      /** Nextlevelpoints */
      nextLevelPoints: number;
      /** Pointstoday */
      pointsToday: number;
      /** Premiumuntil */
      premiumUntil: string | null;
      subscriptionStatus: components['schemas']['SubscriptionStatus'] | null;
      /**
       * Purchaseaccountid
       * Format: uuid
       */
      purchaseAccountId: string;
      activeTrip: components['schemas']['Trip'] | null;
    };
    /** UserUpdate */
    UserUpdate: {
      /** Displayname */
      displayName: string;
    };
    /** Vehicle */
    Vehicle: {
      /** Id */
      id: string;
      type: components['schemas']['ContributionType'];
      /**
       * Directionid
       * @enum {integer}
       */
      directionId: 0 | 1;
      /** Lat */
      lat: number;
      /** Lon */
      lon: number;
      /** Distancealongm */
      distanceAlongM: number;
      /**
       * Bearing
       * @description Degrees clockwise from north
       */
      bearing: number;
      /**
       * Observedat
       * Format: date-time
       */
      observedAt: string;
      crowding: components['schemas']['Crowding'] | null;
      /** Ridercount */
      riderCount: number;
      /** Ispremium */
      isPremium: boolean;
      /**
       * Speedmps
       * @description The recent mean speed, stops included
       */
      speedMps: number | null;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  get_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_route_activity: {
    parameters: {
      query: {
        routeId: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RouteActivity'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_report: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReportRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReportResult'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_latest_activity: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LatestActivity'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  start_trip: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TripStartRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Trip'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_trip: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Trip'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  add_position: {
    parameters: {
      query?: never;
      header?: {
        prefer?: string | null;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PositionRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Trip'];
        };
      };
      /** @description The trip is active and `Prefer` is `return=minimal` */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  stop_trip: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['TripStopRequest'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Trip'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  register_user: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RegisterRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuthSession'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  log_in_user: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LoginRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuthSession'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  log_out_user: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_me: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_me: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UserUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_contributions: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ContributionPage'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  list_favourites: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FavouriteList'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  add_favourite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        routeId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  remove_favourite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        routeId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_catalogue: {
    parameters: {
      query?: {
        /** @description The revision that the caller has. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Catalogue'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  create_nonce: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NonceResult'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  sign_in_with_google: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['GoogleSignInRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuthSession'];
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  submit_purchase: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PurchaseRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  receive_store_notification: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        store: components['schemas']['Store'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  register_push_token: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PushTokenRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  request_deletion: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_privacy_page: {
    parameters: {
      query?: {
        lang?: 'es' | 'en';
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_deletion_page: {
    parameters: {
      query?: {
        lang?: 'es' | 'en';
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description The request was refused */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': components['schemas']['ErrorBody'];
        };
      };
    };
  };
}
