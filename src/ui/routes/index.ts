import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RecordRouteResults, RecordRoutes } from './records';
import type { BackupRoutes } from './backup';
import type { DocumentRoutes } from './documents';
import type { ScannerRouteResults, ScannerRoutes } from './scanner';
import type { SpreadsheetRoutes } from './spreadsheets';
import type { StatisticsRoutes } from './statistics';

/** The parameters of every screen. */
export type Routes = RecordRoutes &
  BackupRoutes &
  DocumentRoutes &
  ScannerRoutes &
  SpreadsheetRoutes &
  StatisticsRoutes;

/** What each screen that can be opened for a result returns. */
export type RouteResults = RecordRouteResults & ScannerRouteResults;

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
