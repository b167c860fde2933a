import { Image } from 'expo-image';

import { spotImages, type SpotName } from '@/constants/spot-images';

export function SpotImage({ name, size }: { name: SpotName; size: number }) {
  return (
    <Image aria-hidden alt="" source={spotImages[name]} style={{ width: size, height: size }} />
  );
}
