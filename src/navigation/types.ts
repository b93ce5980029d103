import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {MediaSource} from '../types/media.types';
import type {AccountRoutes} from './account.routes';
import type {ExpertRoutes} from './expert.routes';
import type {OwnerRoutes} from './owner.routes';
import type {WizardRoutes} from './wizard.routes';

export type OwnerTabRoutes = {MyFiles: undefined; AccountTab: undefined};
export type ExpertTabRoutes = {Inbox: undefined; Calendar: undefined};

export type RootRoutes = AccountRoutes &
  ExpertRoutes &
  OwnerRoutes &
  WizardRoutes & {
    OwnerTabs: NavigatorScreenParams<OwnerTabRoutes> | undefined;
    ExpertTabs: NavigatorScreenParams<ExpertTabRoutes> | undefined;
    /** `saveAs` offers to keep a copy under that name. */
    Pdf: {title: string; source: MediaSource; saveAs?: string};
    Thread: {fileId: string};
  };

export type ScreenProps<Route extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Route>;
export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
