import type { Subscription } from '../../infrastructure/billing/billing';

export interface PlanSummary {
  title: string;
  message?: string;
  action: 'subscribe' | 'manage' | 'updatePayment';
}

interface PlanStatus {
  /** The formatted date on which Pro ends, or null without Pro. */
  endDate: string | null;
  /** Undefined without a subscription, and until the server has answered. */
  status: Subscription['status'] | undefined;
}

export function describePlan({ endDate, status }: PlanStatus): PlanSummary {
  if (status === 'past_due') {
    return {
      title: 'Your payment didn’t go through',
      message: endDate
        ? `Update it by ${endDate} to keep Pro.`
        : 'Pro is paused until you update it. Everything you added is still here.',
      action: 'updatePayment',
    };
  }
  if (endDate) {
    const messages = {
      active: `Renews on ${endDate}.`,
      canceled: `It ends on ${endDate} and won’t renew. Everything you’ve added stays.`,
    };
    const message = status ? messages[status] : `Active until ${endDate}.`;
    return { title: 'You have Pro', message, action: 'manage' };
  }
  if (status) {
    const message = 'Everything you added is still here.';
    return { title: 'Your Pro has ended', message, action: 'subscribe' };
  }
  return { title: 'More room for your days', action: 'subscribe' };
}
