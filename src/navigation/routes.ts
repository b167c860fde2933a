import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ChildInput, GroupInput, ParentReport, StoryInput } from '@/services/api/types';

/** What the user was trying to do, which the Paywall leads with. */
export type PaywallReason = 'stories' | 'voices' | 'catalog' | 'reports' | 'upgrade';

export type TabParams = {
  Home: undefined;
  Children: undefined;
  Library: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Code: { email: string };
  Legal: { document: 'privacy' | 'terms' | 'licenses' };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  StoryType: undefined;
  Builder: { groupId?: string } | undefined;
  CounselorBuilder: { childId?: string } | undefined;
  Generating: { storyId: string; input: StoryInput };
  Safety: undefined;
  Reader: { storyId: string };
  LockedReader: { storyId: string };
  Report: { storyId: string };
  ReportEditor: { report: ParentReport };
  /** `draft` reopens an edit that the server rejected. */
  ChildEditor: { childId?: string; draft?: ChildInput } | undefined;
  GroupEditor: { groupId?: string; draft?: GroupInput } | undefined;
  /** `age` is the starting age of names that have none. */
  Roster: { text?: string; age?: number } | undefined;
  Student: { childId: string };
  Paywall: { reason: PaywallReason };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges with the library's declaration.
    interface RootParamList extends StackParams {}
  }
}
