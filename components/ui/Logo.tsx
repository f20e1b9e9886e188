import { Image } from 'expo-image';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  return (
    <Image
      accessibilityLabel="Tuckaway logo"
      source={require('../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
