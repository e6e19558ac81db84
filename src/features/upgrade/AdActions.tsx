import { useFocusEffect, useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useCallback, useRef } from 'react';

import { OutcomeCallout } from './OutcomeCallout';
import { AD_NOTICES } from './upgradeNotices';
import { Button } from '../../components/Button';
import { ThemedText } from '../../components/ThemedText';
import { AD_REWARD_SLOTS, FREE_POST_LIMIT, MAX_AD_BONUS_SLOTS } from '../../domain/quota';
import { watchAd } from '../../entitlement/watchAd';
import type { RewardedAds } from '../../services/rewardedAds';
import { useLibraryMutation } from '../library/useLibraryMutation';

const MAX_FREE_POST_LIMIT = FREE_POST_LIMIT + MAX_AD_BONUS_SLOTS;

interface AdActionsProps {
  rewardedAds: RewardedAds;
  canEarnReward: boolean;
}

export function AdActions({ rewardedAds, canEarnReward }: AdActionsProps) {
  const navigation = useNavigation();
  const ad = useLibraryMutation(({ database }) => watchAd(database, rewardedAds), {
    hasInlineError: true,
  });
  const isAwaitingConsentRef = useRef(false);
  const { mutate: requestAd } = ad;

  function requestAdOrConsent() {
    requestAd(undefined, {
      onSuccess: outcome => {
        if (outcome === 'consentRequired') {
          isAwaitingConsentRef.current = true;
          navigation.navigate('AdConsent');
        }
      },
    });
  }

  // Continues when the consent sheet closes. After a refusal, `watchAd` requests nothing.
  useFocusEffect(
    useCallback(() => {
      if (isAwaitingConsentRef.current) {
        isAwaitingConsentRef.current = false;
        requestAd();
      }
    }, [requestAd]),
  );

  return (
    <>
      <OutcomeCallout mutation={ad} notices={AD_NOTICES} />
      {canEarnReward && (
        <Button
          label={`Watch ad for +${AD_REWARD_SLOTS}`}
          icon={CirclePlay}
          variant="tonal"
          isBusy={ad.isPending}
          onPress={requestAdOrConsent}
        />
      )}
      <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
        {canEarnReward
          ? `Ads can raise your limit to ${MAX_FREE_POST_LIMIT} posts.`
          : `Your limit is ${MAX_FREE_POST_LIMIT} posts, the most that ads can give.`}
      </ThemedText>
    </>
  );
}
