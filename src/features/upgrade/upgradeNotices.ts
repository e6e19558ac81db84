import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Folder from 'lucide-react-native/icons/folder';
import Info from 'lucide-react-native/icons/info';

import type { Notice } from '../../components/Callout';
import { AD_REWARD_SLOTS, type QuotaName } from '../../domain/quota';
import type { PurchaseOutcome } from '../../entitlement/purchases';
import type { AdOutcome } from '../../entitlement/watchAd';
import { SAVE_ERROR_NOTICES } from '../save/saveErrorNotices';

export const NO_VENDOR_NOTICE: Notice = {
  tone: 'neutral',
  icon: Info,
  title: "Purchases and ads aren't available in this version",
};

export const PRO_ACTIVE_NOTICE: Notice = {
  tone: 'success',
  icon: BadgeCheck,
  title: 'Pro is unlocked on this phone.',
};

export const FULL_QUOTA_NOTICES: Record<QuotaName, Notice> = {
  posts: SAVE_ERROR_NOTICES.QuotaFull,
  groups: {
    tone: 'warning',
    icon: Folder,
    title: "You've used all your groups.",
    message: 'Delete a group to make room for this one.',
  },
};

export const PURCHASE_NOTICES: Record<PurchaseOutcome, Notice | null> = {
  purchased: PRO_ACTIVE_NOTICE,
  cancelled: null,
  failed: {
    tone: 'error',
    icon: CircleAlert,
    title: "The store couldn't complete that.",
    message: 'Nothing has changed. Try again.',
  },
  unreachable: {
    tone: 'error',
    icon: CloudOff,
    title: "The store can't be reached.",
    message: 'Check your connection and try again.',
  },
  refunded: {
    tone: 'warning',
    icon: Info,
    title: 'Your purchase was refunded.',
    message: 'Everything you saved stays on this phone.',
  },
  notPurchased: {
    tone: 'neutral',
    icon: Info,
    title: 'No purchase found.',
    message: "Check that you're signed in to the store account that bought Pro.",
  },
};

export const AD_NOTICES: Record<AdOutcome, Notice | null> = {
  earned: { tone: 'success', icon: CircleCheck, title: `${AD_REWARD_SLOTS} slots added.` },
  closedEarly: {
    tone: 'warning',
    icon: Info,
    title: 'The ad closed early.',
    message: 'Watch it to the end to get the slots.',
  },
  unavailable: { tone: 'warning', icon: CloudOff, title: 'No ad available, try later' },
  consentRequired: null,
};
