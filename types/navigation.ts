import type { NavigatorScreenParams } from '@react-navigation/native';

import type { PickedFile } from './import';

export type TabParamList = {
  Today: undefined;
  /** Without `date`, the list starts at the newest entry. */
  History: { date?: string } | undefined;
  Trends: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  /** `pickedFile` is null if the picker failed to deliver the file. */
  Import: { pickedFile: PickedFile | null };
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList, TabParamList {}
  }
}
