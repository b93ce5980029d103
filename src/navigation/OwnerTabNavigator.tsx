import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {RaisedTab, Tab, TabBar} from '../components/navigation/TabBar';
import {useDraftActions} from '../hooks/useDraftActions';
import {AccountScreen} from '../screens/account/AccountScreen';
import {MyFilesScreen} from '../screens/owner/MyFilesScreen';
import {tabLink} from './tabLink';
import type {OwnerTabRoutes} from './types';

const Tabs = createBottomTabNavigator<OwnerTabRoutes>();

function OwnerTabBar(bar: BottomTabBarProps) {
  const {t} = useTranslation();
  const drafts = useDraftActions();
  return (
    <TabBar>
      <Tab
        label={t('common.tab.myFiles')}
        icon="folder-home-outline"
        activeIcon="folder-home"
        {...tabLink(bar, 'MyFiles')}
      />
      <RaisedTab
        label={t('common.tab.newFile')}
        onPress={() => bar.navigation.navigate('Wizard', {draftId: drafts.create()})}
      />
      <Tab
        label={t('common.tab.account')}
        icon="account-outline"
        activeIcon="account"
        {...tabLink(bar, 'AccountTab')}
      />
    </TabBar>
  );
}

export function OwnerTabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={bar => <OwnerTabBar {...bar} />}>
      <Tabs.Screen name="MyFiles" component={MyFilesScreen} />
      <Tabs.Screen name="AccountTab" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
