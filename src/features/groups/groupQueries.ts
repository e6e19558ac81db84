import {
  findGroupSummary,
  type GroupSummary,
  listGroupIdsOfPost,
  listGroups,
  listGroupSummaries,
} from '../../database/groupLists';
import { addPostsToGroup, removePostFromGroup } from '../../database/groups';
import { useLibraryMutation } from '../library/useLibraryMutation';
import { useLibraryQuery } from '../library/useLibraryQuery';
import { usePagedQuery } from '../library/usePagedQuery';

export function useGroups() {
  return useLibraryQuery(['groups'], listGroups);
}

export function useGroupSummaries() {
  return usePagedQuery<GroupSummary>(['groupSummaries'], (database, { offset }) =>
    listGroupSummaries(database, offset),
  );
}

/** Undefined while loading, and null when the group does not exist. */
export function useGroup(groupId: string) {
  return useLibraryQuery(['group', groupId], database => findGroupSummary(database, groupId));
}

export function useGroupIdsOfPost(postId: string) {
  return useLibraryQuery(['groupIdsOfPost', postId], database =>
    listGroupIdsOfPost(database, postId),
  );
}

export function useAddPostsToGroup() {
  return useLibraryMutation(({ database }, input: { groupId: string; postIds: string[] }) =>
    addPostsToGroup(database, input.groupId, input.postIds),
  );
}

export function useRemovePostFromGroup() {
  return useLibraryMutation(({ database }, input: { groupId: string; postId: string }) =>
    removePostFromGroup(database, input.groupId, input.postId),
  );
}
