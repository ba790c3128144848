import type { RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** A feature's screens, by route name. */
export type ScreensOf<Routes extends Record<string, object | undefined>> = {
  [Name in keyof Routes]: ComponentType<{ route: RouteProp<Routes, Name> }>;
};
