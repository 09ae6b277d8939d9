import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../services/ServicesContext';

const TOKEN_PAGE_URL = 'https://supabase.com/dashboard/account/tokens';

const STEPS = [
  { title: 'Open Access Tokens', description: 'It is in your account settings in the Supabase dashboard.' },
  { title: 'Generate a token', description: 'Let it read projects, and add whatever else you want to manage here.' },
  { title: 'Copy it and come back', description: 'Supabase shows a token only once.' },
];

export function TokenHelpLink(): ReactElement {
  const { sharing } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        isCompact
        variant="link"
        label="Where do I get a token?"
        onPress={() => setIsOpen(true)}
        style={styles.link}
      />
      {isOpen && (
        <Sheet
          title="Get a token"
          onClose={() => setIsOpen(false)}
          footer={
            <Button label="Open the dashboard" icon="open-outline" onPress={() => sharing.openUrl(TOKEN_PAGE_URL)} />
          }
        >
          <Group hasIcons>
            {STEPS.map((step, index) => (
              <ListRow key={step.title} {...step} leading={<IconTile initials={String(index + 1)} />} />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
