import { spawnSync } from "node:child_process";
import path from "node:path";

export const SERVER_DIRECTORY = path.resolve("server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv", "bin", "python");

const INSTALL_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements.txt";

/** Ends the process with the install command when the server's virtual environment is incomplete. */
export function requireServerPackages(): void {
  const probe = spawnSync(PYTHON_PATH, ["-c", "import uvicorn"]);
  if (probe.status !== 0) {
    console.error(`The server's packages are not installed. Run:\n\n  ${INSTALL_COMMAND}\n`);
    process.exit(1);
  }
}
