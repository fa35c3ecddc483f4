const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
} = require("expo/config-plugins");

// Once a rule includes anything, Android leaves out all else, and so the token.
const LIBRARY_FOLDERS = ["accounts", "mmkv"];
const EVERY_DOMAIN = ["root", "file", "database", "sharedpref", "external"];

const includeLibrary = (attributes = "") =>
	LIBRARY_FOLDERS.map(
		(folder) => `<include domain="file" path="${folder}" ${attributes}/>`,
	).join("");
const excludeEverything = EVERY_DOMAIN.map(
	(domain) => `<exclude domain="${domain}" path="." />`,
).join("");

const RULE_FILES = {
	// Android 12 and later.
	"xml/data_extraction_rules.xml": `<data-extraction-rules><cloud-backup>${excludeEverything}</cloud-backup><device-transfer>${includeLibrary()}</device-transfer></data-extraction-rules>`,
	// Android 9 to 11. Earlier ones cannot tell a transfer from a cloud backup.
	"xml-v28/backup_rules.xml": `<full-backup-content>${includeLibrary('requireFlags="deviceToDeviceTransfer" ')}</full-backup-content>`,
	"xml/backup_rules.xml": `<full-backup-content>${excludeEverything}</full-backup-content>`,
};

/** Lets Android's phone-to-phone transfer carry the library, and keeps it out of cloud backups. */
module.exports = function withDeviceTransfer(config) {
	const withRules = withDangerousMod(config, [
		"android",
		async (mod) => {
			for (const [name, rules] of Object.entries(RULE_FILES)) {
				const file = path.join(
					mod.modRequest.platformProjectRoot,
					"app/src/main/res",
					name,
				);
				await mkdir(path.dirname(file), { recursive: true });
				await writeFile(file, rules);
			}
			return mod;
		},
	]);
	return withAndroidManifest(withRules, (mod) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
			mod.modResults,
		);
		application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
		application.$["android:fullBackupContent"] = "@xml/backup_rules";
		return mod;
	});
};
