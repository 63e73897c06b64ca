import type { NavigatorScreenParams } from '@react-navigation/native';

import type { DirectionId } from './api';

export type TabParamList = {
  /** A deep link supplies `routeId`. */
  Map: { routeId?: string } | undefined;
  Nearby: undefined;
  Plan: undefined;
  Favourites: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RouteSearch: undefined;
  RouteDetail: { routeId: string; directionId?: DirectionId };
  SignIn: { mode?: 'signIn' | 'register'; isSessionExpired?: boolean } | undefined;
  ShareIntro: { routeId: string; directionId: DirectionId };
  ExitStop: undefined;
  ContributionHistory: undefined;
  PointsGuide: undefined;
  EditName: undefined;
  Premium: undefined;
  DeleteAccount: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
