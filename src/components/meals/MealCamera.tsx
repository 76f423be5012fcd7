import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { CameraIcon } from '@/components/ui/icons';
import { TextButton } from '@/components/ui/TextButton';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import type { MealPhoto } from '@/hooks/useMealPhoto';

import { CameraIntroduction } from './CameraIntroduction';
import { MealScreen } from './MealScreen';
import { OfflineBanner } from './OfflineBanner';
import { PhotoFrame } from './PhotoFrame';

interface MealCameraProps {
  photo: MealPhoto;
}

export function MealCamera({ photo }: MealCameraProps): ReactElement {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const cameraRef = useRef<CameraView>(null);

  useForegroundEffect(() => void refreshPermission());

  function capturePhoto(): void {
    photo.acquirePhoto(async () => (await cameraRef.current?.takePictureAsync())?.uri);
  }

  if (!permission) return <MealScreen />;
  if (!permission.granted || cameraStatus === 'failed') {
    const isCameraUnavailable = permission.status === 'denied' || cameraStatus === 'failed';
    return (
      <CameraIntroduction
        photo={photo}
        isCameraUnavailable={isCameraUnavailable}
        canAskAgain={!permission.granted && permission.canAskAgain}
        onRequestCamera={requestPermission}
      />
    );
  }

  return (
    <MealScreen
      footer={
        <>
          <Button
            icon={CameraIcon}
            label="Take photo"
            isDisabled={cameraStatus !== 'ready'}
            isBusy={photo.isPreparing}
            onPress={capturePhoto}
          />
          <TextButton label="Choose from my photos" onPress={photo.pickLibraryPhoto} />
        </>
      }
    >
      <OfflineBanner />
      <ErrorText message={photo.errorMessage} />
      <PhotoFrame>
        <CameraView
          ref={cameraRef}
          onCameraReady={() => setCameraStatus('ready')}
          onMountError={() => setCameraStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
      <AppText isCentered>Get the whole plate in, from above.</AppText>
    </MealScreen>
  );
}
