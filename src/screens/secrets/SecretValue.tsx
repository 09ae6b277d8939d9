import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CopyButton } from '../../components/CopyButton';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Text } from '../../components/Text';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOffline } from '../../state/connection';
import { createStyles, radius, space } from '../../theme';
import type { RevealTarget, SecretReveal } from './useSecretReveal';

const MASK = '•'.repeat(16);

/** A masked value with its Reveal button, or the revealed value with Copy and Hide. */
export function SecretValue({
  target,
  secretReveal,
}: {
  target: RevealTarget;
  secretReveal: SecretReveal;
}): ReactElement {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const state = secretReveal.state?.id === target.id ? secretReveal.state : null;

  if (state?.status === 'revealed') {
    return (
      <View style={styles.box}>
        <Text variant="monoCode" color={state.value === '' ? 'onSurfaceMuted' : 'onSurface'} style={styles.value}>
          {state.value || 'The value is empty.'}
        </Text>
        <View style={styles.line}>
          <RemainingTime deadline={state.deadline} />
          <CopyButton label={`Copy ${target.label}`} text={state.value} />
          <Button
            isCompact
            variant="secondary"
            label="Hide"
            accessibilityLabel={`Hide ${target.label}`}
            onPress={secretReveal.mask}
          />
        </View>
      </View>
    );
  }

  return (
    <>
      <View style={[styles.box, styles.line]}>
        <Text
          aria-hidden
          variant="monoCode"
          color="onSurfaceMuted"
          numberOfLines={1}
          ellipsizeMode="clip"
          style={styles.fill}
        >
          {MASK}
        </Text>
        <Button
          isCompact
          variant="secondary"
          icon="eye-outline"
          label="Reveal"
          accessibilityLabel={`Reveal ${target.label}`}
          isLoading={state?.status === 'pending'}
          isDisabled={isOffline}
          onPress={() => void secretReveal.reveal(target)}
        />
      </View>
      {state?.status === 'failed' && <ErrorBanner error={state.error} />}
    </>
  );
}

function RemainingTime({ deadline }: { deadline: number }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="label" color="onSurfaceMuted" style={styles.fill}>
      Hides in {useCountdown(deadline)} s
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.code,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.codeSurface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  value: { paddingTop: space.md },
  fill: { flex: 1 },
}));
