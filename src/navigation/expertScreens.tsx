import {BookVisitScreen} from '../screens/expert/BookVisitScreen';
import {DocumentReviewScreen} from '../screens/expert/DocumentReviewScreen';
import {ExpertFileScreen} from '../screens/expert/ExpertFileScreen';
import {ReportPreviewScreen} from '../screens/expert/ReportPreviewScreen';
import {ThreadScreen} from '../screens/shared/ThreadScreen';
import {RootStack} from './RootStack';

export const expertScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="ExpertFile"
      component={ExpertFileScreen}
      getId={({params}) => params.fileId}
    />
    <RootStack.Screen name="DocumentReview" component={DocumentReviewScreen} />
    <RootStack.Screen name="BookVisit" component={BookVisitScreen} />
    <RootStack.Screen name="ReportPreview" component={ReportPreviewScreen} />
    <RootStack.Screen name="PrivateNotes" component={ThreadScreen} />
  </RootStack.Group>
);
