import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const ACTIVITY_NAME = 'PrivacyPolicyActivity';

const createElement = (name: string) => ({ $: { 'android:name': name } });

/** Health Connect starts this activity up to Android 13. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${ACTIVITY_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: [createElement('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] },
  ],
};

/** From Android 14, the system reaches the activity through this alias. */
const ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [createElement('android.intent.action.VIEW_PERMISSION_USAGE')],
      category: [createElement('android.intent.category.HEALTH_PERMISSIONS')],
    },
  ],
};

const createActivitySource = (packageName: string, policyUrl: URL) => `package ${packageName};

import android.app.Activity;
import android.content.ActivityNotFoundException;
import android.content.Intent;
import android.net.Uri;
import android.os.Bundle;
import android.widget.Toast;

public class ${ACTIVITY_NAME} extends Activity {
  private static final String POLICY_URL = ${JSON.stringify(policyUrl.href)};

  @Override
  protected void onCreate(Bundle savedInstanceState) {
    super.onCreate(savedInstanceState);
    try {
      startActivity(new Intent(Intent.ACTION_VIEW, Uri.parse(POLICY_URL)));
    } catch (ActivityNotFoundException exception) {
      Toast.makeText(this, POLICY_URL, Toast.LENGTH_LONG).show();
    }
    finish();
  }
}
`;

const withActivitySource: ConfigPlugin<URL> = (config, policyUrl) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const packageName = modConfig.android?.package;
      if (!packageName) {
        throw new Error('android.package must be set');
      }
      const directory = path.join(
        platformProjectRoot,
        'app/src/main/java',
        ...packageName.split('.'),
      );
      await mkdir(directory, { recursive: true });
      await writeFile(
        path.join(directory, `${ACTIVITY_NAME}.java`),
        createActivitySource(packageName, policyUrl),
      );
      return modConfig;
    },
  ]);

const withActivityManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherActivities = (application.activity ?? []).filter(
      (activity) => activity.$['android:name'] !== ACTIVITY.$['android:name'],
    );
    Object.assign(application, {
      activity: [...otherActivities, ACTIVITY],
      'activity-alias': [ALIAS],
    });
    return modConfig;
  });

/**
 * Makes the privacy policy link of Health Connect open `policyUrl` in the browser. Without
 * `policyUrl`, the library's own plugin applies, whose link opens the app.
 */
export const withHealthPrivacyPolicy: ConfigPlugin<string | undefined> = (config, policyUrl) =>
  policyUrl
    ? withActivityManifest(withActivitySource(config, new URL(policyUrl)))
    : { ...config, plugins: [...(config.plugins ?? []), 'react-native-health-connect'] };
