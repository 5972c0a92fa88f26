import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const LIBRARY_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
/** Outside the app's own package, whose files prebuild moves when the app's id changes. */
const PACKAGE = 'app.culvertwidgets';
const CLASS = 'LauncherImageProvider';
/** Gradle fills in the id, so this matches the library's addresses in every build variant. */
const AUTHORITY = `\${applicationId}.rnwidget.imageprovider`;

const SOURCE = `package ${PACKAGE};

import android.content.Intent;
import android.content.pm.ApplicationInfo;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import java.io.FileNotFoundException;

public class ${CLASS} extends ${LIBRARY_PROVIDER} {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!mayRead(getCallingPackage())) throw new FileNotFoundException("Only the home screen may read a widget.");
    return super.openFile(uri, mode);
  }

  private boolean mayRead(String caller) {
    if (caller == null) return false;
    if (caller.equals(getContext().getPackageName())) return true;
    PackageManager packages = getContext().getPackageManager();
    Intent goHome = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    ResolveInfo launcher = packages.resolveActivity(goHome, PackageManager.MATCH_DEFAULT_ONLY);
    if (launcher != null && caller.equals(launcher.activityInfo.packageName)) return true;
    try {
      // In a work profile, the phone's own launcher counts as not installed.
      ApplicationInfo app = packages.getApplicationInfo(caller, PackageManager.MATCH_UNINSTALLED_PACKAGES);
      return (app.flags & ApplicationInfo.FLAG_SYSTEM) != 0;
    } catch (PackageManager.NameNotFoundException unknown) {
      return false;
    }
  }
}
`;

/** Lets the app ask which launcher is in use. */
const LAUNCHER_QUERY = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

/**
 * react-native-android-widget serves each widget's picture to any app that asks, under a name that is easy to guess.
 * This swaps its provider for one that answers only Culvert, the launcher in use and the system's own apps.
 */
const withPrivateWidgetImages: ConfigPlugin = (config) => {
  const withManifest = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    if (JSON.stringify(application).includes(CLASS)) return mod;
    const providers = [
      { $: { 'android:name': LIBRARY_PROVIDER, 'android:authorities': AUTHORITY, 'tools:node': 'remove' } },
      { $: { 'android:name': `${PACKAGE}.${CLASS}`, 'android:authorities': AUTHORITY, 'android:exported': 'true' } },
    ];
    const others = 'provider' in application ? application.provider : [];
    Object.assign(application, { provider: [others, providers].flat() });
    mod.modResults.manifest.queries.push({ intent: [LAUNCHER_QUERY] });
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    return mod;
  });
  return withDangerousMod(withManifest, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/java', ...PACKAGE.split('.'));
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, `${CLASS}.java`), SOURCE);
      return mod;
    },
  ]);
};

export default withPrivateWidgetImages;
