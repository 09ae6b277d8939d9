import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '../../components/Group';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { space } from '../../theme';

const STATEMENTS: ListRowProps[] = [
  {
    icon: 'eye-off-outline',
    title: 'No tracking',
    description: 'No account, analytics, ads or crash reports. Nothing is sent to the makers of Rowdeck.',
  },
  {
    icon: 'swap-vertical-outline',
    title: 'Supabase only',
    description: "Requests go straight to Supabase and your projects. Your phone's app store handles subscriptions.",
  },
  {
    icon: 'lock-closed-outline',
    title: 'Encrypted secrets',
    description: "Tokens and project keys stay in this phone's secure storage. Your PIN is kept only as a salted hash.",
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Saved on this phone',
    description: 'Your project list, snippets, query history, drafts, daily request totals and settings.',
  },
  {
    icon: 'flash-off-outline',
    title: 'Never saved',
    description: 'Rows, users, logs and revealed secrets are gone when the app closes, unless you export or copy them.',
  },
  {
    icon: 'trash-outline',
    title: 'Yours to delete',
    description: 'Deleting a token removes its keys, projects, snippets, history and drafts from this phone.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <ScrollBody>
        <View style={styles.hero}>
          <Text variant="hero" isCentered>
            Your data stays between you and Supabase.
          </Text>
        </View>
        <Group hasIcons>
          {STATEMENTS.map((statement) => (
            <ListRow key={statement.title} {...statement} />
          ))}
        </Group>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { paddingVertical: space.lg } });
