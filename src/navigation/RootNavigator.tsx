import type {Role} from '@heemfolio/contract';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {SheetHost, type SheetHostHandle} from '../components/ui/SheetHost';
import {useNotificationTap} from '../hooks/useNotificationTap';
import {useSession} from '../hooks/useSession';
import {PdfScreen} from '../screens/shared/PdfScreen';
import {ThreadScreen} from '../screens/shared/ThreadScreen';
import {colors} from '../theme/tokens';
import {accountScreens, signedOutScreens} from './accountScreens';
import {expertScreens} from './expertScreens';
import {ExpertTabNavigator} from './ExpertTabNavigator';
import {ownerScreens} from './ownerScreens';
import {OwnerTabNavigator} from './OwnerTabNavigator';
import {RootStack} from './RootStack';
import type {RootRoutes} from './types';
import {wizardScreens} from './wizardScreens';

const THEME: Theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.page, primary: colors.navy},
};

const FILE_ROUTE = {owner: 'FileDetail', expert: 'ExpertFile'} as const;

const signedInScreens = (
  <>
    {accountScreens}
    <RootStack.Screen name="Pdf" component={PdfScreen} />
    <RootStack.Screen name="Thread" component={ThreadScreen} />
  </>
);

const SCREENS = {
  owner: (
    <>
      <RootStack.Screen name="OwnerTabs" component={OwnerTabNavigator} />
      {ownerScreens}
      {wizardScreens}
      {signedInScreens}
    </>
  ),
  expert: (
    <>
      <RootStack.Screen name="ExpertTabs" component={ExpertTabNavigator} />
      {expertScreens}
      {signedInScreens}
    </>
  ),
};

function NotificationTaps({onOpen}: {onOpen(fileId: string): void}) {
  useNotificationTap(onOpen);
  return null;
}

function RoleNavigator({role}: {role: Role | undefined}) {
  const navigation = useNavigationContainerRef<RootRoutes>();
  const sheetHost = useRef<SheetHostHandle>(null);
  const [isReady, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      documentTitle={{enabled: false}}
      onReady={() => setReady(true)}>
      <SheetHost ref={sheetHost}>
        <RootStack.Navigator screenOptions={{headerShown: false}}>
          {role ? SCREENS[role] : signedOutScreens}
        </RootStack.Navigator>
      </SheetHost>
      {role && isReady && (
        <NotificationTaps
          onOpen={fileId => {
            // Sheets render above the navigator, so one would seem to belong to the opened file.
            sheetHost.current?.topSheet?.close();
            navigation.navigate(FILE_ROUTE[role], {fileId}, {pop: true});
          }}
        />
      )}
    </NavigationContainer>
  );
}

/** Keyed by account, so that no screen of one person survives into the next one's sign-in. */
export function RootNavigator() {
  const {user} = useSession();
  return <RoleNavigator key={user?.id} role={user?.role} />;
}
