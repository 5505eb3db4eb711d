import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The tabs that need no PIN. */
export type EmergencyTabParamList = {
  WhereAmI: undefined;
  Compass: undefined;
  FirstAid: undefined;
};

export type MainTabParamList = EmergencyTabParamList & {
  Dashboard: undefined;
  History: undefined;
};

export type RootStackParamList = {
  PinGate: undefined;

  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;
  WalkDetail: { walkId: string };
  PhotoViewer: { walkId: string; index: number };
  PlanEditor: { planId?: string; isForToday?: boolean } | undefined;
  PlanDetail: { planId: string };
  PlanMapPin: { draftKey: string };
  Settings: undefined;
  PinSettings: undefined;
  PinEditor: { action: 'set' | 'change' | 'clear' };
  Privacy: undefined;
  About: undefined;
  Backup: undefined;
  OfflineMaps: undefined;
  Account: undefined;
  Paywall: undefined;

  Tracking: undefined;
  Emergency: NavigatorScreenParams<EmergencyTabParamList> | undefined;
  Distress: undefined;
  FirstAidTopic: { topicId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
