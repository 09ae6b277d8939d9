import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRequestPath, type ExchangeRequest, type ExchangeResponse } from '../../api/exchange';
import { formatBytes } from '../../format/bytes';
import { formatDuration } from '../../format/dates';
import { formatHttpStatus } from '../../format/httpStatus';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { DetailRow } from '../DetailRow';
import { Group } from '../Group';
import { JsonViewer } from '../JsonViewer';
import { Pill, type PillProps } from '../Pill';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ExplanationCard, type Explanation } from './ExplanationCard';

function getStatusAppearance(status: number): Omit<PillProps, 'label'> {
  if (status >= 500) return { tone: 'error', icon: 'close-circle' };
  if (status >= 400) return { tone: 'warning', icon: 'alert-circle' };
  if (status >= 200 && status < 300) return { tone: 'success', icon: 'checkmark-circle' };
  return { tone: 'neutral', icon: 'arrow-redo' };
}

interface ResponseSheetProps {
  request: ExchangeRequest;
  response: ExchangeResponse;
  /** Its action closes the sheet first. */
  explanation: Explanation | null;
  onClose: () => void;
}

export function ResponseSheet({ request, response, explanation, onClose }: ResponseSheetProps): ReactElement {
  const { status, headers, durationMs, byteCount, isTruncated } = response;
  const { bottom } = useSafeAreaInsets();
  const [part, setPart] = useState<'body' | 'headers'>('body');
  const action = explanation?.action;

  function runAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <Sheet isTall title="Response" subtitle={`${request.method} ${getRequestPath(request)}`} onClose={onClose}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}>
        <View style={styles.summary}>
          <Pill label={formatHttpStatus(status)} {...getStatusAppearance(status)} />
          <Text variant="monoSmall" color="onSurfaceMuted">
            {formatDuration(durationMs)} · {isTruncated && 'over '}
            {formatBytes(byteCount)}
          </Text>
        </View>
        {explanation && <ExplanationCard {...explanation} action={action && { ...action, onPress: runAction }} />}
        {isTruncated && (
          <Banner icon="cut-outline" title="Cut at 1 MB" message="The rest of the body was not downloaded." />
        )}
        <SegmentedControl
          options={[
            { value: 'body', label: 'Body' },
            { value: 'headers', label: `Headers · ${headers.length}` },
          ]}
          value={part}
          onChange={setPart}
        />
        {part === 'body' ? (
          <ResponseBody body={response.body} />
        ) : (
          <Group>
            {headers.map(([name, value], index) => (
              <DetailRow key={index} label={name} value={value} isCopyable />
            ))}
          </Group>
        )}
      </ScrollView>
    </Sheet>
  );
}

function ResponseBody({ body }: { body: string }): ReactElement {
  if (body !== '') return <JsonViewer text={body} />;
  return (
    <Text variant="detail" color="onSurfaceMuted" isCentered style={styles.emptyBody}>
      This response has no body.
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  emptyBody: { paddingVertical: space.xxl },
});
