import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useDirection } from '../components';
import { FormRecovery } from '../components/attachments/form-recovery';
import { ResultListenersContext, usePlatform } from '../hooks';
import type { RouteName, Routes, ScreenProps } from '../routes';
import * as backupScreens from '../screens/backup';
import * as categoryScreens from '../screens/categories';
import * as documentScreens from '../screens/documents';
import * as homeScreens from '../screens/home';
import * as labelScreens from '../screens/labels';
import * as movementScreens from '../screens/movements';
import * as orderScreens from '../screens/orders';
import * as partyScreens from '../screens/parties';
import * as paymentScreens from '../screens/payments';
import * as productScreens from '../screens/products';
import * as reorderingScreens from '../screens/reordering';
import * as scannerScreens from '../screens/scanner';
import * as settingsScreens from '../screens/settings';
import * as spreadsheetScreens from '../screens/spreadsheets';
import * as statisticsScreens from '../screens/statistics';
import * as stockCountScreens from '../screens/stock-count';
import { DARK_COLORS, useColors } from '../theme';
import { usePreloading } from './usePreloading';

/** Each feature's index exports its screens under their route names. A getter defers its module until it is called. */
const SCREEN_GETTERS: { [Name in RouteName]: () => ComponentType<ScreenProps<Name>> } = {
  Home: () => homeScreens.Home,
  Search: () => homeScreens.Search,
  Settings: () => settingsScreens.Settings,
  CurrencyPicker: () => settingsScreens.CurrencyPicker,
  Backup: () => backupScreens.Backup,
  CategoryList: () => categoryScreens.CategoryList,
  CategoryPicker: () => categoryScreens.CategoryPicker,
  ProductList: () => productScreens.ProductList,
  ProductDetail: () => productScreens.ProductDetail,
  ProductEdit: () => productScreens.ProductEdit,
  ProductPicker: () => productScreens.ProductPicker,
  Scanner: () => scannerScreens.Scanner,
  ProductScanner: () => scannerScreens.ProductScanner,
  BarcodeScanner: () => scannerScreens.BarcodeScanner,
  PartyList: () => partyScreens.PartyList,
  PartyDetail: () => partyScreens.PartyDetail,
  PartyEdit: () => partyScreens.PartyEdit,
  PartyPicker: () => partyScreens.PartyPicker,
  MovementList: () => movementScreens.MovementList,
  MovementEntry: () => movementScreens.MovementEntry,
  StockCount: () => stockCountScreens.StockCount,
  StockCountReview: () => stockCountScreens.StockCountReview,
  Reorder: () => reorderingScreens.Reorder,
  OrderList: () => orderScreens.OrderList,
  OrderEdit: () => orderScreens.OrderEdit,
  OrderDetail: () => orderScreens.OrderDetail,
  Delivery: () => orderScreens.Delivery,
  Return: () => orderScreens.Return,
  BalanceList: () => paymentScreens.BalanceList,
  Account: () => paymentScreens.Account,
  PaymentEntry: () => paymentScreens.PaymentEntry,
  OpeningBalance: () => paymentScreens.OpeningBalance,
  PdfPreview: () => documentScreens.PdfPreview,
  Signature: () => documentScreens.Signature,
  Catalogue: () => documentScreens.Catalogue,
  Labels: () => labelScreens.Labels,
  ImportExport: () => spreadsheetScreens.ImportExport,
  ImportPreview: () => spreadsheetScreens.ImportPreview,
  Statistics: () => statisticsScreens.Statistics,
  StockValue: () => statisticsScreens.StockValue,
  Margins: () => statisticsScreens.Margins,
};

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator(): ReactNode {
  const { hideSplashScreen } = usePlatform();
  const [resultListeners] = useState(() => new Map<string, unknown>());
  usePreloading(SCREEN_GETTERS);
  return (
    <ResultListenersContext value={resultListeners}>
      <NavigationContainer
        theme={useColors() === DARK_COLORS ? DarkTheme : DefaultTheme}
        direction={useDirection()}
        documentTitle={{ enabled: false }}
        onReady={hideSplashScreen}
      >
        <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
          {Object.entries(SCREEN_GETTERS).map(([name, getComponent]) => (
            <Stack.Screen
              key={name}
              name={name as RouteName}
              getComponent={getComponent as () => ComponentType}
            />
          ))}
        </Stack.Navigator>
        <FormRecovery />
      </NavigationContainer>
    </ResultListenersContext>
  );
}
