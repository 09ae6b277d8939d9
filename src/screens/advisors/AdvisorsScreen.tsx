import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { fetchFindings, type AdvisorCategory, type Finding } from '../../api/advisors';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { MonitorScreen } from '../../navigation/MonitorScreen';
import { getFindingSubject, LEVEL_APPEARANCES } from './findingAppearance';
import { FindingSheet } from './FindingSheet';

const CATEGORIES = [
  { value: 'security', label: 'Security', icon: 'shield-checkmark-outline' },
  { value: 'performance', label: 'Performance', icon: 'speedometer-outline' },
] as const;

/** The checks read the catalog, so DDL invalidates them, and they run again when the user returns from a fix. */
function useFindings(category: AdvisorCategory): UseQueryResult<Finding[]> {
  return useProjectQuery(
    ['catalog', 'advisors', category],
    (client, signal) => fetchFindings(client, category, signal),
    {
      enabled: useIsScreenVisible(),
    },
  );
}

export function AdvisorsScreen(): ReactElement {
  const [category, setCategory] = useState<AdvisorCategory>('security');
  const [selectedFinding, setSelectedFinding] = useState<Finding | null>(null);
  const queries = { security: useFindings('security'), performance: useFindings('performance') };
  const query = queries[category];

  function renderFindings(findings: Finding[]): ReactElement {
    const sections = Object.entries(LEVEL_APPEARANCES).map(([level, { heading }]) => {
      const items = findings.filter((finding) => finding.level === level);
      return { key: level, title: `${heading} · ${items.length}`, items };
    });
    return (
      <GroupedList
        key={category}
        sections={sections}
        getKey={(finding) => String(findings.indexOf(finding))}
        renderItem={(finding) => (
          <ListRow
            leading={
              <IconTile icon={LEVEL_APPEARANCES[finding.level].icon} tone={LEVEL_APPEARANCES[finding.level].tone} />
            }
            title={finding.title}
            metadata={getFindingSubject(finding)}
            onPress={() => setSelectedFinding(finding)}
          />
        )}
        onRefresh={query.refetch}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={`No ${category} findings`}
            message="The platform's checks found nothing to fix."
            action={{ label: 'Check again', isLoading: query.isFetching, onPress: () => query.refetch() }}
          />
        }
      />
    );
  }

  return (
    <MonitorScreen section="advisors">
      <ChipRow>
        {CATEGORIES.map(({ value, label, icon }) => (
          <Chip
            key={value}
            icon={icon}
            label={queries[value].data ? `${label} · ${queries[value].data.length}` : label}
            isSelected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </ChipRow>
      <QueryView query={query}>{renderFindings}</QueryView>
      {selectedFinding && <FindingSheet finding={selectedFinding} onClose={() => setSelectedFinding(null)} />}
    </MonitorScreen>
  );
}
