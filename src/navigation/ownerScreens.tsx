import {FileDetailScreen} from '../screens/owner/FileDetailScreen';
import {SentFileScreen} from '../screens/owner/SentFileScreen';
import {RootStack} from './RootStack';

export const ownerScreens = (
  <RootStack.Group>
    <RootStack.Screen name="FileDetail" component={FileDetailScreen} />
    <RootStack.Screen name="SentFile" component={SentFileScreen} />
  </RootStack.Group>
);
