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
      message="Open it again from your projects."
      error={error}
      action={PROJECTS_ACTION}
    />
  );
}

/** The last boundary. The navigator is gone, so the app starts again. */
export function AppErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen
      title="Rowdeck stopped working"
      message="Your saved data is intact."
      error={error}
      action={{ label: 'Start again', onPress: retry }}
    />
  );
}
