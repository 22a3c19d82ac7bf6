import { useEffect, useState } from 'react';

import type { PermissionBadgeStatus } from '@/components/permissions/PermissionBadge';
import {
  getEffectiveStatus,
  requestWithPrerequisite,
} from '@/components/permissions/permissionRequests';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import type { PermissionName } from '@/services/PermissionService';

import { listOnboardingCards, type OnboardingCard } from './onboardingCards';

export interface OnboardingFlow {
  cards: OnboardingCard[];
  cardIndex: number;
  isLastCard: boolean;
  isRequesting: boolean;
  /** Returns null for the introduction. */
  getCardStatus: (index: number) => PermissionBadgeStatus | null;
  showCard: (index: number) => void;
  /** Completes onboarding after the last card. */
  showNextCard: () => void;
  /** Requests the current card's permission. A grant advances, except from the last card. */
  requestCardPermission: () => Promise<void>;
}

export function useOnboardingFlow(): OnboardingFlow {
  const actions = useActions();
  const permissions = usePermissions();
  const { deviceUi } = useServices();
  // Fixed at mount, so that a purchase restored in the background does not shift the cards.
  const tier = useAppState((state) => state.settings.tier);
  const [cards] = useState(() => listOnboardingCards(tier));
  const [{ cardIndex, maxCardIndex }, setProgress] = useState({ cardIndex: 0, maxCardIndex: 0 });
  const [requestedNames, setRequestedNames] = useState<PermissionName[]>([]);
  const isLastCard = cardIndex === cards.length - 1;

  useEffect(() => {
    if (cardIndex === 0) return;
    return deviceUi.interceptBackButton(() =>
      setProgress((progress) => ({ ...progress, cardIndex: cardIndex - 1 })),
    );
  }, [deviceUi, cardIndex]);

  function showCard(index: number): void {
    setProgress((progress) => ({
      cardIndex: index,
      maxCardIndex: Math.max(progress.maxCardIndex, index),
    }));
  }

  function getCardStatus(index: number): PermissionBadgeStatus | null {
    const name = cards[index]?.permissionName;
    if (!name) return null;
    if (getEffectiveStatus(permissions.statuses, name) === 'granted') return 'granted';
    // Android reports some permissions as denied before the first request.
    if (requestedNames.includes(name)) return 'denied';
    return index < maxCardIndex ? 'skipped' : 'undetermined';
  }

  async function requestCardPermission(): Promise<void> {
    const name = cards[cardIndex]?.permissionName;
    if (!name) return;
    const status = await requestWithPrerequisite(permissions, name);
    if (status !== 'granted') setRequestedNames((names) => [...names, name]);
    else if (!isLastCard) showCard(cardIndex + 1);
  }

  return {
    cards,
    cardIndex,
    isLastCard,
    isRequesting: permissions.requestedName !== null,
    getCardStatus,
    showCard,
    showNextCard: () => (isLastCard ? void actions.completeOnboarding() : showCard(cardIndex + 1)),
    requestCardPermission,
  };
}
