const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// Map tiles would exceed the 25 MB quota, past which Android backs up nothing.
// The keychain's values in datastore/ cannot be decrypted on another phone.
const RULES = `
  <include domain="database" path="." />
  <include domain="file" path="." />
  <exclude domain="file" path="maps" />
  <exclude domain="file" path="datastore" />
`;

/** Android 11 and earlier read the first file, and later versions the second. */
const RULE_FILES = {
  "backup_rules.xml": `<full-backup-content>${RULES}</full-backup-content>`,
  "data_extraction_rules.xml": `<data-extraction-rules><cloud-backup>${RULES}</cloud-backup><device-transfer>${RULES}</device-transfer></data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(xmlDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(RULE_FILES)) {
    await writeFile(path.join(xmlDirectory, fileName), content);
  }
  return config;
}

function linkRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:fullBackupContent"] = "@xml/backup_rules";
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return config;
}

module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ["android", writeRuleFiles]), linkRuleFiles);
};
