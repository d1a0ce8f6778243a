import type { ComponentType, ReactElement } from 'react';

/**
 * What a feature contributes to the app. Each `*Screens` value is a
 * `Stack.Screen` element, or a fragment of them.
 */
export interface FeatureRoutes {
  /** Registered without a session. */
  signedOutScreens?: ReactElement;
  /** Registered while the signed-in user has no display name. */
  onboardingScreens?: ReactElement;
  /** Registered for a named user, with or without an open home. */
  userScreens?: ReactElement;
  /** Registered while a home is open. */
  homeScreens?: ReactElement;
  /** Mounted without a session. It renders nothing. */
  SignedOutBackground?: ComponentType;
  /** Stays mounted for a named user, across homes. It renders nothing and cannot navigate. */
  UserBackground?: ComponentType;
  /** Mounted anew for each open home. It renders nothing. */
  HomeBackground?: ComponentType;
}

export type ScreenGroup = Extract<keyof FeatureRoutes, `${string}Screens`>;

export type BackgroundKind = Extract<
  keyof FeatureRoutes,
  `${string}Background`
>;

export interface TabFeatureRoutes extends FeatureRoutes {
  TabScreen: ComponentType;
}
