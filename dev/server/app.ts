import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { StandInContext } from './context';
import { recordExchanges } from './middleware/contractRecording';
import { injectFaults, type Fault } from './middleware/faults';
import { allowBrowserPreview, requireLoopback } from './middleware/networkAccess';
import { recordRequests, type RecordedRequest } from './middleware/requestLog';
import { createPlatformRouter } from './platformRouter';
import { createControlRouter } from './routes/control';

const DEV_REQUEST_LOG_SIZE = 500;

interface AppOptions {
  isLan: boolean;
  faults: Fault[];
  requests: RecordedRequest[];
}

export function createApp(context: StandInContext, { isLan, faults, requests }: AppOptions): Hono {
  const app = new Hono();

  if (!isLan) app.use(requireLoopback);
  app.use(allowBrowserPreview);
  if (!isLan) app.route('/control', createControlRouter(context, faults, requests));
  app.use(recordRequests(requests, context.mode === 'dev' ? DEV_REQUEST_LOG_SIZE : Infinity));
  app.use(injectFaults(context, faults));
  const recordingDirectory = process.env.CONTRACT_RECORDING_DIRECTORY;
  if (recordingDirectory && context.mode === 'test') {
    app.use('/:version{v\\d}/*', recordExchanges(context.state, recordingDirectory));
  }
  app.route('/', createPlatformRouter(context));

  app.notFound((c) => c.json({ message: `Cannot ${c.req.method} ${c.req.path}` }, 404));
  app.onError((error, c) =>
    error instanceof HTTPException ? error.getResponse() : c.json({ message: `Stand-in error: ${error.message}` }, 500),
  );
  return app;
}
