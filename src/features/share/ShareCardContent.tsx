import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ShareState } from './useShareSave';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import type { Notice } from '../../components/Callout';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { TitleBlock } from '../../components/TitleBlock';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Post } from '../../domain/post';
import type { Quota } from '../../domain/quota';
import type { Tone } from '../../theme/palettes';
import { listMediaBadges } from '../posts/postBadges';
import { getPreviewText } from '../posts/postText';
import { getSaveErrorNotice } from '../save/saveErrorNotices';
import { describeIncompleteCopy } from '../save/saveResultTexts';
import { SaveStepList } from '../save/SaveStepList';
import { listSaveSteps } from '../save/saveSteps';
import { formatQuota } from '../upgrade/formatQuota';

const LIBRARY_NOTICE: Notice = {
  tone: 'error',
  icon: TriangleAlert,
  title: "Your library couldn't be opened.",
  message: 'Open Stillpost to see why. Nothing was added.',
};

interface CardHeaderProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle?: string;
}

function CardHeader({ icon, tone, title, subtitle = 'Stillpost' }: CardHeaderProps) {
  useAnnouncement(title);
  return (
    <Row gap={12}>
      <IconCircle icon={icon} tone={tone} size={46} />
      <Column isFlexible>
        <ThemedText role="heading" variant="title">
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {subtitle}
        </ThemedText>
      </Column>
    </Row>
  );
}

function SavedContent({ post, quota }: { post: Post; quota: Quota | null }) {
  const incompleteCopy = describeIncompleteCopy(post);
  return (
    <>
      <CardHeader
        icon={Check}
        tone={incompleteCopy ? 'warning' : 'success'}
        title={incompleteCopy?.title ?? 'Saved'}
        subtitle={quota ? `Stillpost · ${formatQuota(quota)} saved` : undefined}
      />
      <Surface variant="inset">
        <Row>
          <TitleBlock title={post.author.name} subtitle={getPreviewText(post)} numberOfLines={1} />
          <Column gap={4}>
            {listMediaBadges(post.media).map(badge => (
              <Badge key={badge.label} {...badge} tone="success" />
            ))}
          </Column>
        </Row>
      </Surface>
      {incompleteCopy && (
        <ThemedText color="onSurfaceVariant">
          {incompleteCopy.cause}
          {incompleteCopy.canBeCompleted && ' Open the post in Stillpost to add the rest.'}
        </ThemedText>
      )}
    </>
  );
}

interface ShareCardContentProps {
  state: ShareState;
  onCancel: () => void;
}

export function ShareCardContent({ state, onCancel }: ShareCardContentProps) {
  if (state.status === 'saving') {
    return (
      <>
        <CardHeader icon={Bookmark} tone="primary" title="Saving post" />
        <SaveStepList steps={listSaveSteps(state.progress)} />
        <Button label="Cancel" variant="neutral" isCompact onPress={onCancel} />
      </>
    );
  }
  if (state.status === 'saved') {
    return <SavedContent post={state.post} quota={state.quota} />;
  }
  const { icon, tone, title, message } =
    state.status === 'failed' ? getSaveErrorNotice(state.error) : LIBRARY_NOTICE;
  return (
    <>
      <CardHeader icon={icon} tone={tone} title={title.replace(/\.$/, '')} />
      <ThemedText color="onSurfaceVariant">{message}</ThemedText>
    </>
  );
}
