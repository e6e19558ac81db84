import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuotaName } from '../domain/quota';

export type TabRoutes = {
  All: undefined;
  Favourites: undefined;
  Accounts: undefined;
  Groups: undefined;
  Settings: undefined;
};

export type DeletionTarget = 'posts' | 'media';

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PostDetail: { postId: string };
  Gallery: { postId: string; mediaId: string };
  AccountPosts: { authorId: string };
  GroupPosts: { groupId: string };
  AddPostsToGroup: { groupId: string };
  /** The group picker sets `groupId`. */
  Search: { groupId?: string } | undefined;
  /** The size picker sets `minSizeMb`. A finished cleanup sets `cleanupTime`, which clears the selection. */
  Storage: { minSizeMb?: number; cleanupTime?: number } | undefined;
  /** `fullQuota` names the limit that refused the user's action. */
  Upgrade: { fullQuota: QuotaName } | undefined;

  // Sheets.
  AddPost: undefined;
  RetryVideo: { postId: string };
  RetryFullCopy: { postId: string };
  PasteFullText: { postId: string };
  PostActions: { postId: string };
  DeletePost: { postId: string; target: DeletionTarget };
  CleanUp: { postIds: string[]; target: DeletionTarget };
  /** The post `postId` is added to the new group. */
  CreateGroup: { postId: string } | undefined;
  RenameGroup: { groupId: string };
  GroupActions: { groupId: string };
  DeleteGroup: { groupId: string };
  GroupPicker: { groupId?: string };
  SizePicker: { minSizeMb?: number };
  TextSize: undefined;
  AdConsent: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
