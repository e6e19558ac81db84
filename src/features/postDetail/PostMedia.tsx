import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { PressableArea } from '../../components/PressableArea';
import { getAspectRatio, listVisibleMedia, type MediaItem, type Post } from '../../domain/post';
import { MediaGrid } from '../media/MediaGrid';
import { MediaTile } from '../media/MediaTile';
import { VideoView } from '../media/VideoView';

const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 3;
const GRID_ASPECT_RATIO = 1.38;

type MediaBlock = [MediaItem, ...MediaItem[]];

/** Keeps the post's order: adjacent images share a block, and each video has its own. */
function groupIntoBlocks(media: MediaItem[]): MediaBlock[] {
  const blocks: MediaBlock[] = [];
  for (const item of media) {
    const lastBlock = blocks.at(-1);
    if (item.kind === 'image' && lastBlock?.[0].kind === 'image') {
      lastBlock.push(item);
    } else {
      blocks.push([item]);
    }
  }
  return blocks;
}

function getBlockAspectRatio(block: MediaBlock): number {
  return block.length > 1
    ? GRID_ASPECT_RATIO
    : clamp(getAspectRatio(block[0]), MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
}

export function PostMedia({ post }: { post: Post }) {
  const navigation = useNavigation();
  const media = listVisibleMedia(post);
  const [activeVideoId, setActiveVideoId] = useState(media.find(item => item.isGif)?.id);

  // Losing focus unmounts the player, which also releases its file before a deletion.
  const isFocused = useIsFocused();
  if (!isFocused && activeVideoId !== undefined) {
    setActiveVideoId(undefined);
  }

  const renderTile = (item: MediaItem) =>
    item.kind === 'video' ? (
      <VideoView
        video={item}
        isActive={item.id === activeVideoId}
        onActiveChange={isActive => setActiveVideoId(isActive ? item.id : undefined)}
      />
    ) : (
      <PressableArea
        aria-label={item.altText === null ? 'Photo' : `Photo: ${item.altText}`}
        onPress={() => navigation.navigate('Gallery', { postId: post.id, mediaId: item.id })}
        style={StyleSheet.absoluteFill}
      >
        <MediaTile item={item} />
      </PressableArea>
    );

  return groupIntoBlocks(media).map(block => (
    <MediaGrid
      key={block[0].id}
      tiles={block.map(renderTile)}
      style={{ aspectRatio: getBlockAspectRatio(block) }}
    />
  ));
}
