import type { ComponentProps, ReactNode } from 'react';

import type { PagedItems } from './usePagedQuery';
import { RecycledList } from '../../components/RecycledList';
import { SkeletonList } from '../../components/SkeletonList';

type ListProps<Item extends { id: string }> = ComponentProps<typeof RecycledList<Item>>;

interface PagedListProps<Item extends { id: string }> extends Omit<
  ListProps<Item>,
  'items' | 'onEndReached'
> {
  pages: PagedItems<Item>;
  emptyView: ReactNode;
}

/** The loading, empty and filled states of a paged query. */
export function PagedList<Item extends { id: string }>({
  pages,
  emptyView,
  ...listProps
}: PagedListProps<Item>) {
  if (pages.items === undefined) {
    return <SkeletonList />;
  }
  if (pages.items.length === 0) {
    return emptyView;
  }
  return (
    <RecycledList
      dataKey={pages.itemsKey}
      items={pages.items}
      onEndReached={pages.loadNextPage}
      {...listProps}
    />
  );
}
