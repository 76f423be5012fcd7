import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { HeroCard } from '@/components/ui/HeroCard';
import { CameraIcon, CameraOffIcon, ImageIcon, LockIcon, SendIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { MealPhoto } from '@/hooks/useMealPhoto';

import { MealScreen } from './MealScreen';
import { OfflineBanner } from './OfflineBanner';

interface CameraIntroductionProps {
  photo: MealPhoto;
  /** True when the camera was refused or did not start. */
  isCameraUnavailable: boolean;
  canAskAgain: boolean;
  onRequestCamera: () => void;
}

export function CameraIntroduction({
  photo,
  isCameraUnavailable,
  canAskAgain,
  onRequestCamera,
}: CameraIntroductionProps): ReactElement {
  const { systemSettings } = useServices();
  const footer = isCameraUnavailable ? (
    <>
      <Button
        icon={ImageIcon}
        label="Choose from my photos"
        isBusy={photo.isPreparing}
        onPress={photo.pickLibraryPhoto}
      />
      <TextButton label="Allow the camera" onPress={canAskAgain ? onRequestCamera : systemSettings.openAppSettings} />
    </>
  ) : (
    <>
      <Button icon={CameraIcon} label="Use the camera" onPress={onRequestCamera} />
      <TextButton label="Choose from my photos" onPress={photo.pickLibraryPhoto} />
    </>
  );

  return (
    <MealScreen footer={footer}>
      <OfflineBanner />
      <ErrorText message={photo.errorMessage} />
      {isCameraUnavailable && (
        <Banner
          icon={CameraOffIcon}
          color={colors.strength}
          title="The camera isn’t available"
          message="A photo from your library works just as well."
        />
      )}
      <HeroCard
        scene="meal"
        label="No counting"
        title="One photo, one change"
        body="Show Evenday your plate and get one practical idea for it."
      />
      <ListCard>
        <ListRow icon={SendIcon} title="Sent only when you tap Send" caption="Just the picture, without its location" />
        <ListRow
          icon={LockIcon}
          color={colors.sleep}
          title="Not kept on the server"
          caption="Software looks at it, and then it’s gone"
        />
      </ListCard>
    </MealScreen>
  );
}
