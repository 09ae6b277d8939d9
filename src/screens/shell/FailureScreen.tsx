import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme';

interface FailureScreenProps {
  title: string;
  message: string;
  error?: Error;
  action: ButtonProps;
}

export function FailureScreen({ title, message, error, action }: FailureScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState icon="alert-circle-outline" tone="error" title={title} message={message} action={action}>
        {error && (
          <Text variant="monoSmall" color="onSurfaceMuted" isCentered selectable numberOfLines={4}>
            {error.message}
          </Text>
        )}
      </EmptyState>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
