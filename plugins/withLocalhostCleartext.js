const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

const RELEASE_RULES = `  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
  </domain-config>`;

/** Android ignores usesCleartextTraffic once a config exists, and Metro is served over HTTP. */
const DEBUG_RULES = '  <base-config cleartextTrafficPermitted="true" />';

const RULES_BY_SOURCE_SET = {
  main: RELEASE_RULES,
  debug: DEBUG_RULES,
  debugOptimized: DEBUG_RULES,
};

async function writeResources(modConfig) {
  for (const [sourceSet, rules] of Object.entries(RULES_BY_SOURCE_SET)) {
    const outputDirectory = path.join(
      modConfig.modRequest.platformProjectRoot,
      'app/src',
      sourceSet,
      'res/xml',
    );
    await fs.mkdir(outputDirectory, { recursive: true });
    await fs.writeFile(
      path.join(outputDirectory, `${RESOURCE_NAME}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n<network-security-config>\n${rules}\n</network-security-config>\n`,
    );
  }
  return modConfig;
}

function referenceResource(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/**
 * Lets an Android release build reach the AI companion over HTTP on localhost, and no other host.
 * iOS needs no change: Expo's template sets NSAllowsLocalNetworking.
 */
module.exports = function withLocalhostCleartext(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeResources]),
    referenceResource,
  );
};
