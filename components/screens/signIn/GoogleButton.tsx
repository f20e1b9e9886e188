import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LoaderRing } from '../../ui/LoaderRing';
import { Text } from '../../ui/Text';
import { googleBrandColors } from '../../ui/theme';

const LABEL = 'Continue with Google';

interface GoogleButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** Google's branding guidelines require the four-colour mark on a neutral background. */
export function GoogleButton({ isLoading, onPress }: GoogleButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      className="min-h-14 flex-row items-center justify-center gap-3 rounded-pill bg-white px-4 py-2 active:opacity-80"
    >
      {isLoading ? <LoaderRing label="Signing in" size={22} /> : <GoogleMark />}
      <Text variant="subheading" tone="inverse" className="shrink text-center">
        {LABEL}
      </Text>
    </Pressable>
  );
}

function GoogleMark() {
  const { blue, green, yellow, red } = googleBrandColors;

  return (
    <View aria-hidden>
      <Svg width={22} height={22} viewBox="0 0 24 24" fill="none" strokeWidth={4.4}>
        <Path stroke={red} d="M18.2 5.8A8.8 8.8 0 0 0 4.2 8" />
        <Path stroke={yellow} d="M4.2 8a8.8 8.8 0 0 0 0 8" />
        <Path stroke={green} d="M4.2 16a8.8 8.8 0 0 0 13.4 2.8" />
        <Path stroke={blue} d="M17.6 18.8a8.8 8.8 0 0 0 3.2-6.6H12" />
      </Svg>
    </View>
  );
}
