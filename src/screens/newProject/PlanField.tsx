import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fetchOrganizationPlan } from '../../api/projectCreation';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../components/Pill';
import { formatEnumValue } from '../../format/text';
import { queryKeys } from '../../state/queryClient';
import { useSession } from '../../state/session';
import { radius } from '../../theme';

interface PlanSummary {
  title: string;
  description: string;
  tone?: Tone;
}

const NO_ORGANIZATION: PlanSummary = {
  title: 'Set by the organization',
  description: 'Choose one above to see the cost.',
};
const LOADING: PlanSummary = { title: 'Checking the plan…', description: 'A paid plan bills each project.' };
const UNKNOWN_PLAN: PlanSummary = {
  title: "Couldn't read the plan",
  description: 'If it is a paid plan, this project adds to the bill.',
  tone: 'warning',
};

function describePlan(plan: string | null | undefined): PlanSummary {
  if (!plan) return UNKNOWN_PLAN;
  if (plan === 'free') return { title: 'Free', description: 'No charge. The number of active projects is limited.' };
  return {
    title: formatEnumValue(plan),
    description: "This project adds compute to the organization's bill for as long as it runs.",
    tone: 'warning',
  };
}

/** Read-only, because the platform sets the plan per organization. */
export function PlanField({ organizationSlug }: { organizationSlug: string }): ReactElement {
  const { credentialId, management } = useSession();
  const { data: plan, isPending } = useQuery({
    queryKey: queryKeys.account(credentialId, ['plan', organizationSlug]),
    queryFn: organizationSlug ? ({ signal }) => fetchOrganizationPlan(management, organizationSlug, signal) : skipToken,
  });
  const pendingSummary = organizationSlug ? LOADING : NO_ORGANIZATION;
  const { title, description, tone } = isPending ? pendingSummary : describePlan(plan);

  return (
    <Field label="Plan">
      <Card style={styles.card}>
        <ListRow leading={<IconTile icon="card-outline" tone={tone} />} title={title} description={description} />
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.field } });
