// Runs the server's Python in server/ with this script's arguments.
import { spawnSync } from "node:child_process";
import path from "node:path";
import { PYTHON_PATH, requireServerPackages, SERVER_DIRECTORY } from "./pythonEnvironment";

requireServerPackages();

// The child has another working directory, so a relative path would point elsewhere.
if (process.env.REFERENCE_DATA_DIRECTORY) {
  process.env.REFERENCE_DATA_DIRECTORY = path.resolve(process.env.REFERENCE_DATA_DIRECTORY);
}

const result = spawnSync(PYTHON_PATH, process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: "inherit",
});
process.exit(result.status ?? 1);
