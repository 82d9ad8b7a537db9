import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RecordRouteResults, RecordRoutes } from './records';

/** The parameters of every screen. */
export type Routes = RecordRoutes;

/** What each screen that can be opened for a result returns. */
export type RouteResults = RecordRouteResults;

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
