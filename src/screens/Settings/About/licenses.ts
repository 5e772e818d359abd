import type { IconName } from '@/components/ui/Icon';

// scripts/generateLicenses.js writes this file after each install.
import packageLicenses from './packageLicenses.json';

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

export interface PackageLicense {
  /** The package's name. */
  id: string;
  /** An SPDX expression. */
  license: string;
  paragraphs: string[];
}

export const PACKAGE_LICENSES: PackageLicense[] = packageLicenses;
