import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { buildPublicUrl, createSignedUrl, type Bucket } from '../../../api/storage';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../format/dates';
import { useProject } from '../../../hooks/useProject';
import { useServices } from '../../../services/ServicesContext';
import { runSystemPrompt } from '../../../state/lockStatus';

/** A null lifetime is the public URL. */
const LINK_OPTIONS = [
  { title: 'Public URL', lifetimeMs: null },
  { title: 'Signed URL for 10 minutes', lifetimeMs: 10 * MINUTE_MS },
  { title: 'Signed URL for 1 hour', lifetimeMs: HOUR_MS },
  { title: 'Signed URL for 1 day', lifetimeMs: DAY_MS },
  { title: 'Signed URL for 7 days', lifetimeMs: 7 * DAY_MS },
  { title: 'Signed URL for 1 year', lifetimeMs: 365 * DAY_MS },
];

interface LinkSheetProps {
  bucket: Bucket;
  objectKey: string;
  onClose: () => void;
}

export function LinkSheet({ bucket, objectKey, onClose }: LinkSheetProps): ReactElement {
  const services = useServices();
  const { client } = useProject();
  const [lifetimeMs, setLifetimeMs] = useState(bucket.isPublic ? null : HOUR_MS);
  const address = { bucketId: bucket.id, key: objectKey };

  // Signing changes nothing in the project, so it needs neither Pro nor write mode.
  const { mutate, reset, isPending, isSuccess, variables, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn(action: 'copy' | 'share') {
      const url =
        lifetimeMs === null
          ? buildPublicUrl(client, address)
          : await createSignedUrl(client, address, lifetimeMs / SECOND_MS);
      if (action === 'share') return runSystemPrompt(services, () => services.sharing.shareText(url));
      await services.clipboard.writeText(url);
      services.haptics.play('selection');
    },
  });
  const isCopied = isSuccess && variables === 'copy';

  function selectLifetime(selectedLifetimeMs: number | null): void {
    setLifetimeMs(selectedLifetimeMs);
    reset();
  }

  return (
    <Sheet
      title="Get a link"
      subtitle={`${bucket.id}/${objectKey}`}
      onClose={onClose}
      footer={
        <>
          {error && <ErrorBanner error={error} />}
          <ButtonRow
            secondary={{
              label: 'Share',
              icon: 'share-outline',
              isLoading: isPending && variables === 'share',
              onPress: () => mutate('share'),
            }}
            primary={{
              label: isCopied ? 'Copied' : 'Copy link',
              icon: isCopied ? 'checkmark' : 'copy-outline',
              isLoading: isPending && variables === 'copy',
              onPress: () => mutate('copy'),
            }}
          />
        </>
      }
    >
      <Group
        footer={
          lifetimeMs === null
            ? 'Anyone can open this link while the bucket is public.'
            : 'Anyone with this link can open the file until the link expires.'
        }
      >
        {LINK_OPTIONS.filter((option) => bucket.isPublic || option.lifetimeMs !== null).map((option) => (
          <ListRow
            key={option.title}
            title={option.title}
            isChecked={option.lifetimeMs === lifetimeMs}
            onPress={() => selectLifetime(option.lifetimeMs)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
