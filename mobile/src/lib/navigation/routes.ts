import type { PhotoSlot } from '@lotmark/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type JobTab = 'overview' | 'comments';

export type TabParamList = {
  Jobs: undefined;
  Updates: undefined;
  Users: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewRequest: undefined;
  JobDetail: { jobId: string; initialTab?: JobTab };
  Schedule: { jobId: string };
  Assign: { jobId: string };
  Report: { jobId: string };
  ReportPhotos: { jobId: string; revision: number; photoKey: string };
  Decision: { jobId: string };
  PurchaseResult: { jobId: string };
  Payment: { jobId: string };
  Editor: { draftId: string };
  DefectForm: { draftId: string };
  Camera: { draftId: string; slot: PhotoSlot };
  VinScanner: { draftId: string };
  DraftPhotos: { draftId: string; photoKey: string };
  Uploads: undefined;
  AddUser: undefined;
  EditUser: { userId: string };
};

export type StackNavigation = NativeStackNavigationProp<StackParamList>;
export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;
