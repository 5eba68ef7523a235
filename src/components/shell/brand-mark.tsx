import { Image } from 'expo-image';

export function BrandMark({ size }: { size: number }) {
  return (
    <Image
      source={require('@assets/brand/splash.png')}
      alt=""
      style={{ width: size, height: size }}
    />
  );
}
