import Folder from 'lucide-react-native/icons/folder';
import Image from 'lucide-react-native/icons/image';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { Chip } from '../components/Chip';
import { EmptyListView } from '../components/EmptyListView';
import { BackButton } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { Column, Row } from '../components/Stack';
import { useGroups } from '../features/groups/groupQueries';
import { QueryTooLongCallout, SearchField } from '../features/search/SearchField';
import { SearchResults } from '../features/search/SearchResults';
import { isQueryTooLong, useSearchTerms } from '../features/search/useSearch';
import type { ScreenProps } from '../navigation/routes';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>) {
  const groups = useGroups() ?? [];
  const group = groups.find(({ id }) => id === route.params?.groupId);
  const [query, setQuery] = useState('');
  const [isFavourite, setIsFavourite] = useState(false);
  const [hasMedia, setHasMedia] = useState(false);
  const searchTerms = useSearchTerms(query);
  const hasCriteria = searchTerms.length > 0 || isFavourite || hasMedia || group !== undefined;

  const openGroupPicker = () => navigation.navigate('GroupPicker', { groupId: group?.id });

  const content = hasCriteria ? (
    <SearchResults
      searchTerms={searchTerms}
      isFavourite={isFavourite}
      hasMedia={hasMedia}
      groupId={group?.id}
    />
  ) : (
    <EmptyListView
      icon={Search}
      title="Search your library"
      message="Find a post by its words, its author or your memo. It works offline."
    />
  );

  return (
    <ScreenLayout
      header={
        <>
          <Row>
            <BackButton />
            <Column isFlexible>
              <SearchField query={query} onChangeQuery={setQuery} autoFocus />
            </Column>
          </Row>
          <Row wraps role="group" aria-label="Filters">
            {groups.length > 0 && (
              <Chip
                kind="menu"
                label={group?.name ?? 'Group'}
                icon={Folder}
                isSelected={group !== undefined}
                onPress={openGroupPicker}
              />
            )}
            <Chip
              label="Favourite"
              icon={Star}
              isSelected={isFavourite}
              onPress={() => setIsFavourite(!isFavourite)}
            />
            <Chip
              label="Has media"
              icon={Image}
              isSelected={hasMedia}
              onPress={() => setHasMedia(!hasMedia)}
            />
          </Row>
          {isQueryTooLong(query) && <QueryTooLongCallout />}
        </>
      }
    >
      {!isQueryTooLong(query) && content}
    </ScreenLayout>
  );
}
