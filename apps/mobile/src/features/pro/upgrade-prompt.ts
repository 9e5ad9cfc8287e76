import { router } from 'expo-router';

import { showDialog } from '../../shared/feedback/feedback';
import { PLAN_LIMITS } from './plan-limits';

const { free, pro } = PLAN_LIMITS;

const UPGRADE_PROMPTS = {
  photos: {
    title: 'More photos with Pro',
    message: `A card holds ${free.maxPhotosPerCard} photos, or ${pro.maxPhotosPerCard} with Pro.`,
  },
  boxes: {
    title: 'More boxes with Pro',
    message: `You can be in ${free.maxBoxCount} shared box. With Pro you can be in ${pro.maxBoxCount}.`,
  },
  backgrounds: {
    title: 'Every background with Pro',
    message: `${free.backgroundCount} backgrounds are free. Pro unlocks all the others.`,
  },
};

type UpgradeLimit = keyof typeof UPGRADE_PROMPTS;

/** Explains the free plan's `limit`, and opens the Pro screen if the user asks for it. */
export async function showUpgradePrompt(limit: UpgradeLimit): Promise<void> {
  const selection = await showDialog({
    ...UPGRADE_PROMPTS[limit],
    icon: 'sparkles',
    severity: 'warning',
    actions: [{ value: 'upgrade', label: 'See Pro' }],
    dismissLabel: 'Not now',
  });
  if (selection === 'upgrade') router.push('/pro');
}
