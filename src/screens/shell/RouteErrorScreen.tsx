import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { FailureScreen } from './FailureScreen';

const PROJECTS_ACTION = { label: 'Go to projects', onPress: (): void => router.dismissTo('/') };

export function InvalidLinkScreen(): ReactElement {
  return (
    <FailureScreen
      title="This link leads nowhere"
      message="It may be incomplete or out of date."
      action={PROJECTS_ACTION}
    />
  );
}

export function RouteErrorScreen({ error }: ErrorBoundaryProps): ReactElement {
  if (error instanceof z.ZodError) return <InvalidLinkScreen />;
  return (
    <FailureScreen
      title="This screen stopped working"
      message="Your projects were not affected."
      error={error}
      action={PROJECTS_ACTION}
    />
  );
}
