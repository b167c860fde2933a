import { Image } from 'expo-image';

import { pictogramImages, type PictogramName } from '@/constants/pictogram-images';

export function Pictogram({ name, size = 32 }: { name: PictogramName; size?: number }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={pictogramImages[name]}
      style={{ width: size, height: size }}
    />
  );
}
