const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

function createConfigXml(isCleartextPermitted) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${isCleartextPermitted}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

// Metro and the development server speak http, so only the debug builds permit it.
const sourceSets = {
  main: createConfigXml(false),
  debug: createConfigXml(true),
  debugOptimized: createConfigXml(true),
};

/**
 * Makes Android trust a certificate authority that the user installed, for a server at the base.
 * iOS does so by default.
 */
module.exports = function withNetworkSecurity(config) {
  const configWithFiles = withDangerousMod(config, [
    'android',
    (modConfig) => {
      for (const [sourceSet, xml] of Object.entries(sourceSets)) {
        const { platformProjectRoot } = modConfig.modRequest;
        const directory = path.join(platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        mkdirSync(directory, { recursive: true });
        writeFileSync(path.join(directory, 'network_security_config.xml'), xml);
      }
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithFiles, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return modConfig;
  });
};
