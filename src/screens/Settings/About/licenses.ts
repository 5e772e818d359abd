import type { IconName } from '@/components/ui/Icon';

interface AssetLicense {
  icon: IconName;
  name: string;
  holder: string;
  license: string;
}

export const ASSET_LICENSES: AssetLicense[] = [
  {
    icon: 'text-outline',
    name: 'Lora',
    holder: 'The Lora Project Authors',
    license: 'SIL Open Font License 1.1',
  },
  {
    icon: 'text-outline',
    name: 'Plus Jakarta Sans',
    holder: 'The Plus Jakarta Sans Project Authors',
    license: 'SIL Open Font License 1.1',
  },
  { icon: 'shapes-outline', name: 'Ionicons', holder: 'Ionic', license: 'MIT' },
  {
    icon: 'mic-outline',
    name: 'Coach voice: Flite rms',
    holder: 'Carnegie Mellon University',
    license: 'BSD-style',
  },
  {
    icon: 'mic-outline',
    name: 'Guide voice: CMU Arctic slt',
    holder:
      'Carnegie Mellon University, Nagoya Institute of Technology, Tokyo Institute of Technology',
    license: 'EST-2000, EST-2003 and BSD-3-Clause',
  },
  {
    icon: 'volume-medium-outline',
    name: 'Festival speech synthesiser',
    holder: 'University of Edinburgh',
    license: 'BSD-style',
  },
];

/** The SPDX expression of each dependency in package.json. */
export const PACKAGE_LICENSES = {
  '@expo-google-fonts/lora': 'MIT AND OFL-1.1',
  '@expo-google-fonts/plus-jakarta-sans': 'MIT AND OFL-1.1',
  '@expo/vector-icons': 'MIT',
  '@gorhom/bottom-sheet': 'MIT',
  '@hookform/resolvers': 'MIT',
  '@kingstinct/react-native-healthkit': 'MIT',
  '@react-native-community/datetimepicker': 'MIT',
  '@react-native-community/netinfo': 'MIT',
  '@react-navigation/bottom-tabs': 'MIT',
  '@react-navigation/native': 'MIT',
  '@react-navigation/native-stack': 'MIT',
  '@reduxjs/toolkit': 'MIT',
  '@shopify/flash-list': 'MIT',
  'async-mutex': 'MIT',
  'd3-scale': 'ISC',
  'd3-shape': 'ISC',
  'date-fns': 'MIT',
  expo: 'MIT',
  'expo-asset': 'MIT',
  'expo-audio': 'MIT',
  'expo-build-properties': 'MIT',
  'expo-crypto': 'MIT',
  'expo-dev-client': 'MIT',
  'expo-document-picker': 'MIT',
  'expo-file-system': 'MIT',
  'expo-font': 'MIT',
  'expo-haptics': 'MIT',
  'expo-image': 'MIT',
  'expo-image-manipulator': 'MIT',
  'expo-image-picker': 'MIT',
  'expo-keep-awake': 'MIT',
  'expo-local-authentication': 'MIT',
  'expo-localization': 'MIT',
  'expo-notifications': 'MIT',
  'expo-screen-capture': 'MIT',
  'expo-secure-store': 'MIT',
  'expo-sharing': 'MIT',
  'expo-splash-screen': 'MIT',
  'expo-sqlite': 'MIT',
  'expo-status-bar': 'MIT',
  'expo-system-ui': 'MIT',
  'expo-video': 'MIT',
  'expo-web-browser': 'MIT',
  react: 'MIT',
  'react-error-boundary': 'MIT',
  'react-hook-form': 'MIT',
  'react-native': 'MIT',
  'react-native-ble-manager': 'Apache-2.0',
  'react-native-body-highlighter': 'MIT',
  'react-native-dropdown-picker': 'MIT',
  'react-native-gesture-handler': 'MIT',
  'react-native-health-connect': 'MIT',
  'react-native-keyboard-controller': 'MIT',
  'react-native-nitro-modules': 'MIT',
  'react-native-reanimated': 'MIT',
  'react-native-safe-area-context': 'MIT',
  'react-native-screens': 'MIT',
  'react-native-svg': 'MIT',
  'react-native-worklets': 'MIT',
  'react-redux': 'MIT',
  uuid: 'MIT',
  zod: 'MIT',
};
