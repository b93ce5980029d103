import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Tab, TabBar} from '../components/navigation/TabBar';
import {useVisits} from '../hooks/useVisits';
import {CalendarScreen} from '../screens/expert/CalendarScreen';
import {InboxScreen} from '../screens/expert/InboxScreen';
import {tabLink} from './tabLink';
import type {ExpertTabRoutes} from './types';

const Tabs = createBottomTabNavigator<ExpertTabRoutes>();

function ExpertTabBar(bar: BottomTabBarProps) {
  const {t} = useTranslation();
  return (
    <TabBar>
      <Tab
        label={t('common.tab.inbox')}
        icon="inbox-outline"
        activeIcon="inbox"
        {...tabLink(bar, 'Inbox')}
      />
      <Tab
        label={t('common.tab.calendar')}
        icon="calendar-month-outline"
        activeIcon="calendar-month"
        {...tabLink(bar, 'Calendar')}
      />
    </TabBar>
  );
}

export function ExpertTabNavigator() {
  // Reading the visits keeps their files for offline use, even if Calendar is never opened.
  useVisits();
  return (
    <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={bar => <ExpertTabBar {...bar} />}>
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
    </Tabs.Navigator>
  );
}
