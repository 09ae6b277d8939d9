import type { Finding } from '../../api/advisors';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/Pill';

export const LEVEL_APPEARANCES: Record<Finding['level'], { heading: string; icon: IconName; tone: Tone }> = {
  ERROR: { heading: 'Errors', icon: 'alert-circle-outline', tone: 'error' },
  WARN: { heading: 'Warnings', icon: 'warning-outline', tone: 'warning' },
  INFO: { heading: 'Suggestions', icon: 'bulb-outline', tone: 'neutral' },
};

/** The affected object, such as `public.orders`. Findings about settings have none. */
export function getFindingSubject({ metadata }: Finding): string | undefined {
  return [metadata?.schema, metadata?.name].filter(Boolean).join('.') || undefined;
}
