import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, use, useState } from 'react';
import { useDirection } from '../components';
import { FormRecovery } from '../components/attachments/form-recovery';
import { ResultListenersContext, usePlatform } from '../hooks';
import type { RouteName, Routes, ScreenProps } from '../routes';
import * as categoryScreens from '../screens/categories';
import * as homeScreens from '../screens/home';
import * as movementScreens from '../screens/movements';
import * as orderScreens from '../screens/orders';
import * as partyScreens from '../screens/parties';
import * as paymentScreens from '../screens/payments';
import * as productScreens from '../screens/products';
import * as settingsScreens from '../screens/settings';
import * as backupScreens from '../screens/backup';
import * as documentScreens from '../screens/documents';
import * as labelScreens from '../screens/labels';
import * as reorderingScreens from '../screens/reordering';
import * as scannerScreens from '../screens/scanner';
import * as spreadsheetScreens from '../screens/spreadsheets';
import * as statisticsScreens from '../screens/statistics';
import * as stockCountScreens from '../screens/stock-count';
import { DarkModeContext } from '../theme';

/** Each feature's index exports its screens under their route names. */
const SCREENS: { [Name in RouteName]: ComponentType<ScreenProps<Name>> } = {
  ...homeScreens,
  ...settingsScreens,
  ...categoryScreens,
  ...productScreens,
  ...partyScreens,
  ...movementScreens,
  ...orderScreens,
  ...paymentScreens,
  ...backupScreens,
  ...documentScreens,
  ...labelScreens,
  ...reorderingScreens,
  ...scannerScreens,
  ...spreadsheetScreens,
  ...statisticsScreens,
  ...stockCountScreens,
};

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator(): ReactNode {
  const { hideSplashScreen } = usePlatform();
  const [resultListeners] = useState(() => new Map<string, unknown>());
  return (
    <ResultListenersContext value={resultListeners}>
      <NavigationContainer
        theme={use(DarkModeContext) ? DarkTheme : DefaultTheme}
        direction={useDirection()}
        documentTitle={{ enabled: false }}
        onReady={hideSplashScreen}
      >
        <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
          {Object.entries(SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name as RouteName} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
        <FormRecovery />
      </NavigationContainer>
    </ResultListenersContext>
  );
}
