import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Month } from '@/domain/time';

export type TabParamList = {
  Overview: undefined;
  Calendar: { placeId?: string; month?: Month } | undefined;
  Map: undefined;
  Places: undefined;
  Info: undefined;
};

export type RootParamList = {
  Intro: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Adds a place when `placeId` is omitted. */
  PlaceEditor: { placeId: string } | undefined;
  ReviewDays: { placeId: string; year: number };
  RecordLog: undefined;
  Help: undefined;
  Share: undefined;
  Privacy: undefined;
  Disclaimer: undefined;
  /** `email` carries the typed address between the three forms. */
  SignIn: { email: string };
  CreateAccount: { email: string };
  ResetPassword: { email: string };
  MergeChoice: { email: string };
  DeleteAccount: { email: string };
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<keyof RootParamList>
>;
