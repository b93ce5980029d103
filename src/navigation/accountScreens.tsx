import {AccountScreen} from '../screens/account/AccountScreen';
import {DetailsScreen} from '../screens/account/DetailsScreen';
import {PasskeysScreen} from '../screens/account/PasskeysScreen';
import {PrivacyScreen} from '../screens/account/PrivacyScreen';
import {SignInCodeScreen} from '../screens/auth/SignInCodeScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {RootStack} from './RootStack';

export const signedOutScreens = (
  <RootStack.Group navigationKey="signedOut">
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </RootStack.Group>
);

export const accountScreens = (
  <RootStack.Group navigationKey="signedIn">
    <RootStack.Screen name="Account" component={AccountScreen} />
    <RootStack.Screen name="Details" component={DetailsScreen} />
    <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </RootStack.Group>
);
