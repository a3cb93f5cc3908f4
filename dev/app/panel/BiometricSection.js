import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { setStandIn, useStandIn } from '../standIns/standInState.js';
import { Choice, Section } from './controls.js';

// The stand-ins' state is in localStorage, which a full-size photo would overflow.
const FILE_HEIGHT = 960;

const SOURCES = {
  same: 'Same person',
  other: 'Another person',
  dark: 'Too dark',
  blurred: 'Blurred',
  file: 'Image file',
  webcam: 'Webcam',
};

async function pickImageFile() {
  const { canceled, assets } = await launchImageLibraryAsync();
  if (canceled) return null;
  const image = await ImageManipulator.manipulate(assets[0].uri)
    .resize({ height: FILE_HEIGHT })
    .renderAsync();
  return `data:image/jpeg;base64,${(await image.saveAsync({ base64: true })).base64}`;
}

async function selectSource(option) {
  if (option === 'webcam') return setStandIn('camera', 'webcam');
  setStandIn('captureSource', option === 'file' ? await pickImageFile() : option);
  return setStandIn('camera', 'granted');
}

export function BiometricSection() {
  const source = useStandIn('captureSource', 'same');
  const usesWebcam = useStandIn('camera') === 'webcam';
  const option = source in SOURCES ? source : 'file';
  return (
    <Section
      title="Biometrics"
      hint="Samples are drawn anew for each photo, and the real matchers judge them."
    >
      <Choice
        label="In front of the camera"
        value={usesWebcam ? 'webcam' : option}
        options={SOURCES}
        onChange={selectSource}
      />
    </Section>
  );
}
