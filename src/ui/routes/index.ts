import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BackupRoutes } from './backup';
import type { CostingRoutes } from './costing';
import type { DocumentRoutes } from './documents';
import type { FulfilmentRoutes } from './fulfilment';
import type { LabelRoutes } from './labels';
import type { PaymentRoutes } from './payments';
import type { RecordRouteResults, RecordRoutes } from './records';
import type { ReorderingRoutes } from './reordering';
import type { ScannerRouteResults, ScannerRoutes } from './scanner';
import type { SpreadsheetRoutes } from './spreadsheets';
import type { StatisticsRoutes } from './statistics';
import type { StockCountRoutes } from './stock-count';

/** The parameters of every screen. */
export type Routes = RecordRoutes &
  BackupRoutes &
  DocumentRoutes &
  ScannerRoutes &
  SpreadsheetRoutes &
  StatisticsRoutes &
  CostingRoutes &
  FulfilmentRoutes &
  LabelRoutes &
  PaymentRoutes &
  ReorderingRoutes &
  StockCountRoutes;

/** What each screen that can be opened for a result returns. */
export type RouteResults = RecordRouteResults & ScannerRouteResults;

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
