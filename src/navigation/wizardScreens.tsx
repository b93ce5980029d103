import {RoomCameraScreen} from '../screens/wizard/RoomCameraScreen';
import {WizardScreen} from '../screens/wizard/WizardScreen';
import {RootStack} from './RootStack';

export const wizardScreens = (
  <RootStack.Group>
    {/* A swipe would leave the whole wizard where the owner expects the step before. */}
    <RootStack.Screen name="Wizard" component={WizardScreen} options={{gestureEnabled: false}} />
    <RootStack.Screen name="RoomCamera" component={RoomCameraScreen} />
  </RootStack.Group>
);
