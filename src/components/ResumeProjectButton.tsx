import type { ReactElement } from 'react';

import { useLifecycleCommand } from '../hooks/useLifecycleCommand';
import { Button } from './Button';
import { WriteStatus } from './WriteStatus';

export function ResumeProjectButton(): ReactElement {
  const resume = useLifecycleCommand('restore');
  return (
    <>
      <WriteStatus write={resume} failureTitle="Couldn't resume" />
      <Button
        label="Resume project"
        icon="play"
        isLoading={resume.isPending}
        isDisabled={resume.isDisabled}
        onPress={() => resume.run()}
      />
    </>
  );
}
