import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { ExitPrompt } from '../../navigation/ExitPrompt';
import { useServices } from '../../services/ServicesContext';
import { addCredential } from '../../state/credentials';
import { createStyles, size, space } from '../../theme';
import { NewTokenFields } from './NewTokenFields';
import { DEFAULT_NICKNAME } from './tokenForm';
import { useTokenForm } from './useTokenForm';

export function TokenSetupScreen(): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const form = useTokenForm(({ nickname, token }) => addCredential(services, nickname || DEFAULT_NICKNAME, token));

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={styles.column}>
        <ScrollBody
          footer={
            <>
              {form.error && <ErrorBanner error={form.error} />}
              <Button label="Connect" isLoading={form.isPending} onPress={form.submit} />
              <Text variant="label" color="onSurfaceMuted" isCentered>
                Rowdeck is independent of Supabase.
              </Text>
            </>
          }
        >
          <View style={styles.hero}>
            <View style={styles.mark}>
              <BrandMark />
            </View>
            <Text role="heading" variant="hero" isCentered>
              Your Supabase projects, from&nbsp;your phone.
            </Text>
            <Text color="onSurfaceMuted" isCentered>
              Fix data, help users and watch logs. Your token stays encrypted on this phone.
            </Text>
          </View>
          <NewTokenFields form={form} defaultNickname={DEFAULT_NICKNAME} />
        </ScrollBody>
      </View>
      <ExitPrompt />
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: size.maxContentWidth },
  hero: {
    alignItems: 'center',
    gap: space.sm,
    paddingTop: 2 * space.xxxl,
    paddingBottom: space.lg,
    paddingHorizontal: space.sm,
  },
  mark: { paddingBottom: space.xxl },
}));
