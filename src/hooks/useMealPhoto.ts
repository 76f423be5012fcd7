import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/interfaces';

import { useServiceMutation } from './useServiceMutation';

/** Resolves to the URI of a full-size photo, or to undefined when the user cancels. */
type PhotoSource = () => Promise<string | undefined>;

export interface MealPhoto {
  /** The resized photo, ready to send. */
  photoUri: string | undefined;
  isPreparing: boolean;
  errorMessage: string | undefined;
  acquirePhoto: (source: PhotoSource) => void;
  pickLibraryPhoto: () => void;
  discardPhoto: () => void;
}

async function preparePhoto({ resizePhoto }: Services, getSourceUri: PhotoSource): Promise<string | undefined> {
  const sourceUri = await getSourceUri();
  return sourceUri === undefined ? undefined : resizePhoto(sourceUri);
}

async function pickLibraryUri(): Promise<string | undefined> {
  return (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri;
}

/** Holds the photo of one meal. Its temporary files are deleted when it is discarded or the screen closes. */
export function useMealPhoto(): MealPhoto {
  const { fileStorage } = useServices();
  const { data, isPending, isError, mutate, reset } = useServiceMutation(preparePhoto, {
    isErrorInline: true,
    isExclusive: true,
  });

  useEffect(() => () => void fileStorage.deleteTemporaryFiles(), [fileStorage]);

  return {
    photoUri: data,
    isPreparing: isPending,
    errorMessage: isError ? 'That photo couldn’t be read. Please try another.' : undefined,
    acquirePhoto: mutate,
    pickLibraryPhoto: () => mutate(pickLibraryUri),
    discardPhoto() {
      reset();
      void fileStorage.deleteTemporaryFiles();
    },
  };
}
