import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchProjectSizeLimit, type Bucket } from '../../../api/storage';
import { UserFacingError } from '../../../api/userFacingError';
import { HOUR_MS } from '../../../format/dates';
import { useProject } from '../../../hooks/useProject';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { useProAction } from '../../../navigation/proAction';
import { useServices } from '../../../services/ServicesContext';
import { runSystemPrompt } from '../../../state/lockStatus';
import { enqueueFiles } from './uploadQueue';

interface UploadPicker {
  /** Opens the system picker, after the Paywall for a free user. */
  open: () => void;
  /** How many times the user has picked files. */
  pickCount: number;
  isPending: boolean;
  error: Error | null;
}

export function useUploadPicker(bucket: Bucket, prefix: string): UploadPicker {
  const services = useServices();
  const { credentialId, ref: projectRef } = useProject();
  const runProAction = useProAction();
  const [pickCount, setPickCount] = useState(0);
  // A token may lack permission to read this limit. The platform then enforces it during the upload.
  const { data: projectMaxByteCount } = useProjectQuery(['storage', 'sizeLimit'], fetchProjectSizeLimit, {
    staleTime: HOUR_MS,
    retryOnMount: false,
  });

  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn() {
      const files = await runSystemPrompt(services, services.filePicker.pickFiles).catch((pickerError: unknown) => {
        throw new UserFacingError("This phone couldn't open the files that you picked.", pickerError);
      });
      await enqueueFiles(services, files, { credentialId, projectRef, bucket, prefix, projectMaxByteCount });
      if (files.length > 0) setPickCount((count) => count + 1);
    },
  });

  return { open: () => isPending || runProAction(() => mutate()), pickCount, isPending, error };
}
