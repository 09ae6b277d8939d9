import type { ReactElement } from 'react';

import { getProjectStatus } from '../../api/projectStatus';
import { EmptyState } from '../../components/EmptyState';
import { ResumeProjectButton } from '../../components/ResumeProjectButton';
import { ScrollBody } from '../../components/ScrollBody';
import { formatEnumValue } from '../../format/text';
import { useProject } from '../../hooks/useProject';
import { useProjectList } from '../../hooks/useProjectList';
import { WorkspaceScreen } from '../../navigation/WorkspaceScreen';

export function UnavailableProjectScreen(): ReactElement {
  const { wireStatus } = useProject();
  const { refetch } = useProjectList();

  return (
    <WorkspaceScreen title="Project">
      <ScrollBody onRefresh={refetch} footer={wireStatus === 'INACTIVE' ? <ResumeProjectButton /> : undefined}>
        <StatusExplanation />
      </ScrollBody>
    </WorkspaceScreen>
  );
}

function StatusExplanation(): ReactElement {
  const { name, wireStatus } = useProject();
  const status = getProjectStatus(wireStatus);

  if (status === 'COMING_UP') {
    return (
      <EmptyState
        icon="time-outline"
        tone="warning"
        title={`${name} is coming up`}
        message="This usually takes a few minutes. It opens here as soon as it is ready."
      />
    );
  }
  if (wireStatus === 'PAUSING') {
    return (
      <EmptyState
        icon="pause-circle-outline"
        title={`${name} is pausing`}
        message="You can resume it once it has stopped."
      />
    );
  }
  if (status === 'PAUSED') {
    return (
      <EmptyState
        icon="pause-circle-outline"
        title={`${name} is paused`}
        message="Its data is kept. Resume it to use its database and APIs again."
      />
    );
  }
  return (
    <EmptyState
      icon="close-circle-outline"
      tone="error"
      title={`${name} is not running`}
      message={`Its status is "${formatEnumValue(wireStatus)}". The Supabase dashboard has the next step.`}
    />
  );
}
