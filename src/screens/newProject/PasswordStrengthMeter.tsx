import { useQuery } from '@tanstack/react-query';
import type { ZxcvbnFactory } from '@zxcvbn-ts/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, radius, space, useTheme, type ColorName } from '../../theme';
import { countCodePoints, MIN_PASSWORD_LENGTH } from './newProjectForm';

const SEGMENT_COUNT = 4;
// Estimation time grows faster than the length.
const MAX_ESTIMATED_LENGTH = 64;

interface Strength {
  label: string;
  color: ColorName;
  segmentCount: number;
}

const TOO_SHORT: Strength = { label: 'Too short', color: 'error', segmentCount: 1 };
const STRENGTHS_BY_SCORE = {
  0: { label: 'Weak', color: 'error', segmentCount: 1 },
  1: { label: 'Weak', color: 'error', segmentCount: 1 },
  2: { label: 'Fair', color: 'warning', segmentCount: 2 },
  3: { label: 'Good', color: 'success', segmentCount: 3 },
  4: { label: 'Strong', color: 'success', segmentCount: 4 },
} satisfies Record<number, Strength>;

async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [core, language] = await Promise.all([import('@zxcvbn-ts/core'), import('@zxcvbn-ts/language-common')]);
  return new core.ZxcvbnFactory({ dictionary: language.dictionary, graphs: language.adjacencyGraphs });
}

function getStrength(password: string, estimator: ZxcvbnFactory | undefined): Strength | undefined {
  if (password === '') return undefined;
  if (countCodePoints(password) < MIN_PASSWORD_LENGTH) return TOO_SHORT;
  return estimator && STRENGTHS_BY_SCORE[estimator.check(password.slice(0, MAX_ESTIMATED_LENGTH)).score];
}

export function PasswordStrengthMeter({ password }: { password: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: estimator } = useQuery({
    queryKey: ['passwordEstimator'],
    queryFn: loadEstimator,
    enabled: password !== '',
    staleTime: Infinity,
  });
  const strength = getStrength(password, estimator);

  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              strength && index < strength.segmentCount && { backgroundColor: colors[strength.color] },
            ]}
          />
        ))}
      </View>
      <Text aria-live="polite" variant="labelStrong" color={strength?.color ?? 'onSurfaceMuted'}>
        {strength?.label ?? 'Strength'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  segments: { flexDirection: 'row', gap: space.xs },
  segment: { width: space.xl, height: space.xs, borderRadius: radius.capsule, backgroundColor: colors.outline },
}));
